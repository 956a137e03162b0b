/** A change that the rules do not allow. Its message is written for the user. */
export class Refusal extends Error {
  name = 'Refusal';
}
