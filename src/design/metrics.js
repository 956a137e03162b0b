export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radius = { control: 12, card: 16, large: 20, round: 999 };

export const size = { target: 44, control: 48, content: 560 };

export const motion = {
  duration: 200,
  pressedScale: 0.98,
  pressedOpacity: 0.75,
  disabledOpacity: 0.45,
};

/** Centres a block and caps its width on tablets and desktops. */
export const column = { alignSelf: 'center', width: '100%', maxWidth: size.content };

export const cover = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 };
