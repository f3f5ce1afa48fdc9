export const colors = {
    primary: '#E41366',
    link: '#C40E56',
    selectedTint: '#FDE7F0',
    accent: '#94FEEC',
    accentTint: '#DFFFF9',
    reward: '#FFD23F',
    rewardTint: '#FFF4CC',
    text: '#342E37',
    secondaryText: '#6B6470',
    onPrimary: '#FFFFFF',
    background: '#F5F5F5',
    workspace: '#ECEAEE',
    surface: '#FFFFFF',
    border: '#DDDBE0',
    control: '#CFCBD4',
    danger: '#B3261E',
    dangerTint: '#FCE9E7',
    success: '#0B7A5E',
    scrim: 'rgba(52, 46, 55, 0.55)',
    pressedOverlay: 'rgba(52, 46, 55, 0.1)',
    // Illustration colors.
    orange: '#FF7A3D',
    green: '#65C27A',
    sky: '#73C2FB',
    lavender: '#C9B2FF',
    pink: '#FFB3C9',
    brown: '#9C6B48',
    cream: '#F6E2CB',
};

export const fonts = { regular: 'DMSans-Regular', bold: 'DMSans-Bold' };

export const typography = {
    display: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 48 },
    title: { fontFamily: fonts.bold, fontSize: 25, lineHeight: 32 },
    heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
    bodyBold: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
    body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
    label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
    caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
    badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
    footnote: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };

export const radii = { paper: 6, field: 12, option: 16, card: 20, panel: 24, pill: 999 };

export const shadows = {
    card: { boxShadow: '0 2px 8px rgba(52, 46, 55, 0.07)' },
    control: { boxShadow: '0 1px 4px rgba(52, 46, 55, 0.3)' },
    paper: { boxShadow: '0 6px 18px rgba(52, 46, 55, 0.16)' },
    panel: { boxShadow: '0 -4px 16px rgba(52, 46, 55, 0.08)' },
};

export const sizes = {
    touchTarget: 44,
    button: 52,
    headerRow: 54,
    // The height of slider and progress tracks, and of the mint stripe.
    track: 6,
    contentWidth: 560,
    sidePanelWidth: 400,
    // Layouts hold up to this font scale. iOS offers more than 3.
    maxFontScale: 2,
    // Text inside a bar of fixed proportions stops growing at this font scale.
    maxBarFontScale: 1.3,
};

export const opacities = { pressed: 0.55, disabled: 0.4 };
