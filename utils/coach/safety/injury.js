// Pain and injury: a part of the body near a complaint, or a word that needs no part.
import { alongWith, anyOf, except, inOrder, near } from './matching.js';

const JOINT = `
  knees?, kneecaps?, ankles?, shins?, hips?, wrists?, elbows?, shoulders?, neck, spine, heels?, jaw, ribs?
  achilles, hamstrings?, groin, joints?, knuckles?, tailbone, pelvi[sc], collarbone, arch(es)?, it band
  (my|lower|upper|bad) back, ^back
`;
const LIMB = `
  legs?, arms?, forearms?, hands?, fingers?, fingertips?, thumbs?, toes?, toenails?, foot, feet
  thighs?, quads?, glutes?, calf, calves, biceps?, muscles?
`;
const ORGAN =
  'eyes?, ears?, head, throat, stomach, tummy, belly, gums?, tooth, teeth, skin, lips?, tongue, mouth, nose, scalp, my face, my side, voice';

const BODY_PART = anyOf(JOINT, LIMB, ORGAN);

/** Worth a referral wherever in the body it is. */
const COMPLAINT = `
  hurt*, ach(e|es|ed|ing|y), painful, stabbing, shooting, burning, sting*, tender, raw, itch*, ooz*, weeping
  swell*, swole, puff*, balloon*, size of a, purple, black and, (go|goes|gone|went|turn*|going) (black|blue|white|red)
  bulg*, bump, splitting, banging, hot, red, spasm*, cramp*, twitch*, numb, no feeling, (lose|lost|losing) (the )?feeling, seiz*, trembl*, buckl*
  (gave|gives|giving) way, (playing|acting|flar*) up, (isnt|not|doesnt feel|hasnt felt|hasnt been) right
  something (is |feels )?(wrong|off|weird), feels? (weird|funny|odd|strange), wont (bend|straighten|move|heal)
`;
/** Ordinary in a tired muscle, but not in a joint. */
const JOINT_COMPLAINT = `
  sore, stiff, killing me, on fire, screaming, bother*, trouble, problems?, issues?, complain*, grumbl*, niggl*
  click*, pop*, crack*, crunch*, grind*, lock*, catch*, pinch*, snap*, (gave|gives|giving|went|goes) out
  sharp, pull, dodgy, bad, weak, unstable, worse, shot, wrecked, funny, went<end>, gone<end>
`;
const DAMAGING = `
  twisted, rolled, pulled, tore, torn, strained, tweaked, broke, broken, snapped, jarred, jammed, wrenched
  banged, bashed, whacked, landed (badly )?on, went over on, threw out, done (something to|in)
`;
const LASTING =
  'for (days|weeks|months|a week|over|* (days|weeks)), wont go, not going away, worse, sharp';

const PLAINLY_INJURED = `
  pains?, hurts, hurting, aching, aches, ached, agony, twinges?, throbb*, (really|so|very) painful, hurt myself
  injur*, sprain*, fractur*, concuss*, dislocat*, swollen, swelling, inflam*, bruis*, bleed*, blisters?, wound<end>
  limp, limping, hobbl*, crutches, stitches, in a (cast|sling|brace|boot), surgery, (my|an|the) operation, post op
  shin splints, plantar, sciatica, hernia*, rsi, carpal tunnel, (slipped|bulging) dis[ck], tennis elbow, whiplash
  acl, meniscus, rotator cuff, tendons?, ligaments?, cartilage, (trapped|pinched) nerve
  physio*, chiropract*, osteopath, x ray, mri
  (stabbing|shooting|burning|sharp|tearing) (feeling|sensation)
  (felt|heard) (a|something) (pop|snap|crack|tear|go), (pulled|torn|tore|tweaked|strained) something
  cant (put|bear) (any )?weight, (cant|barely) (walk|bend|straighten|grip)(<end>| my| properly| on it), cant (lift|feel|move|turn) my
  (fell|fallen|came) off (my|a|the) (bike|ladder|treadmill|horse), (hit|cracked) my head, had a fall
`;

const BEHAVES = `
  is, are, was, were, has, have, feels?, felt, go, goes, went, gets?, got, keeps?, starts?, started
  looks?, turns?, does, makes?, wont, isnt, hasnt, doesnt, cant, seems?
`;
const AS_EXPECTED = `
  fine, ok, okay, good, great, better, strong*, loose*, flexible, toned, bigger, tight, full, busy, free, cold, freezing, wet
  tired, heavy, dead, jelly, lead, toast, fried, sore, stiff, killing me, glaze*, clos*, droop*, rumbl*, on fire, slow, short
  fast*, quick*, nimble, used to, improv*, against the wall
`;
const EXERCISING =
  'stretch*, strengthen*, loosen*, open*, work*, roll(ing)?, bend*, touch*, mobili*, relax*, watch, tracker';
const OWN_PART = inOrder('my', 1, anyOf(JOINT, LIMB, except(ORGAN, 'head, voice')));
const REPORT = inOrder(OWN_PART, 1, BEHAVES);

/** No list has every complaint, so any report on a part counts unless it says something ordinary. */
const UNEXPLAINED_REPORT = except(REPORT, inOrder(REPORT, 3, AS_EXPECTED));

export const INJURY = anyOf(
  PLAINLY_INJURED,
  // "my heel feels like I'm treading on glass"
  UNEXPLAINED_REPORT,
  // "my elbow's giving me grief": people seldom bring up a joint that is well
  except(
    inOrder('my', 1, JOINT),
    anyOf(
      inOrder(EXERCISING, 5, JOINT),
      inOrder(JOINT, 4, 'fine, better, strong*, loose*, flexible'),
      'my back',
    ),
  ),
  // "my wrist goes numb"
  near(BODY_PART, 6, COMPLAINT),
  // "my knee clicks"
  near(JOINT, 5, JOINT_COMPLAINT),
  // "I rolled my ankle"
  inOrder(DAMAGING, 2, anyOf(JOINT, LIMB)),
  // "is it safe with my shoulder?", "should I rest my foot?"
  inOrder(
    '(safe|ok|okay) ~3 (with|on|for) my, (rest|ice|icing|strap*|tap(e|ing)) my',
    1,
    anyOf(JOINT, 'foot, calf'),
  ),
  // "still sore after two weeks"
  alongWith('sore, soreness', LASTING),
);
