/** Three shades for one meaning. `text` is readable on `container`, `surface` and `background`. */
export interface Tone {
  accent: string;
  container: string;
  text: string;
}

export type ToneName = 'primary' | 'neutral' | 'use_today' | 'use_soon' | 'fresh' | 'frozen';

export interface Colors {
  background: string;
  surface: string;
  insetSurface: string;
  text: string;
  secondaryText: string;
  cardBorder: string;
  controlBorder: string;
  primary: string;
  onPrimary: string;
  inverseSurface: string;
  onInverseSurface: string;
  inversePrimary: string;
  scrim: string;
  shadow: string;
  tones: Record<ToneName, Tone>;
}

export const lightColors: Colors = {
  background: '#FBF7F0',
  surface: '#FFFFFF',
  insetSurface: '#F4EEE3',
  text: '#26302A',
  secondaryText: '#5E6A62',
  cardBorder: '#ECE4D6',
  controlBorder: '#7C8880',
  primary: '#1F6B4A',
  onPrimary: '#FFFFFF',
  inverseSurface: '#26302A',
  onInverseSurface: '#FBF7F0',
  inversePrimary: '#8FDDB6',
  scrim: '#131A1699',
  shadow: '#26302A26',
  tones: {
    primary: { accent: '#1F6B4A', container: '#E4F3EA', text: '#1F6B4A' },
    neutral: { accent: '#7C8880', container: '#F4EEE3', text: '#5E6A62' },
    use_today: { accent: '#E8604C', container: '#FDEBE7', text: '#A32E1E' },
    use_soon: { accent: '#F2B134', container: '#FFF3D6', text: '#7A5200' },
    fresh: { accent: '#6DB33F', container: '#EAF5DD', text: '#37631A' },
    frozen: { accent: '#4FA8D0', container: '#E5F3FA', text: '#1F5F7A' },
  },
};

export const darkColors: Colors = {
  background: '#131A16',
  surface: '#1C2620',
  insetSurface: '#28342D',
  text: '#EDF2EE',
  secondaryText: '#A9B6AE',
  cardBorder: '#2C3931',
  controlBorder: '#7F8D84',
  primary: '#6CC79B',
  onPrimary: '#0D2A1C',
  inverseSurface: '#EDF2EE',
  onInverseSurface: '#131A16',
  inversePrimary: '#1F6B4A',
  scrim: '#000000A6',
  shadow: '#00000066',
  tones: {
    primary: { accent: '#6CC79B', container: '#1E3A2C', text: '#8FDDB6' },
    neutral: { accent: '#7F8D84', container: '#28342D', text: '#A9B6AE' },
    use_today: { accent: '#F07A67', container: '#40231E', text: '#FFB0A3' },
    use_soon: { accent: '#F2B134', container: '#3A2F14', text: '#F7CE7A' },
    fresh: { accent: '#82C653', container: '#25361A', text: '#B1DF8D' },
    frozen: { accent: '#62B8DE', container: '#18323E', text: '#9BD4EE' },
  },
};

/** For controls that lie on a photo, in both themes. */
export const photoOverlayColors = {
  scrim: '#131A16B3',
  foreground: '#FFFFFF',
};

/** Pip looks the same in both themes. */
export const mascotColors = {
  body: '#B5D95A',
  shade: '#9CC744',
  highlight: '#E4F3B4',
  stem: '#7A5636',
  leaf: '#2F8F5B',
  face: '#26302A',
  eyeGlint: '#FFFFFF',
  cheek: '#F59A85',
};
