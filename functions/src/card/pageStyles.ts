import {
  applyOpacity,
  GRADIENTS,
  type Palette,
  PALETTES,
  RADII,
  SIZES,
  SPACING,
  TYPOGRAPHY,
} from '../../../core/design/tokens';

function formatColorVariables(palette: Palette): string {
  return Object.entries({...palette, tile: applyOpacity(palette.primary)})
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
}

function formatFont(variant: keyof typeof TYPOGRAPHY): string {
  const {fontWeight, fontSize, lineHeight} = TYPOGRAPHY[variant];
  return `font: ${fontWeight} ${fontSize / 16}rem/${lineHeight / 16}rem var(--fonts);`;
}

export const PAGE_STYLES = `
:root { color-scheme: light dark; --fonts: -apple-system, "Segoe UI", Roboto, sans-serif; }
:root { ${formatColorVariables(PALETTES.light)} }
@media (prefers-color-scheme: dark) { :root { ${formatColorVariables(PALETTES.dark)} } }
* { box-sizing: border-box; margin: 0; min-width: 0; }
body {
  display: flex; min-height: 100vh; min-height: 100dvh; padding: ${SPACING.screen}px; overflow-wrap: anywhere;
  background: var(--background); color: var(--text); ${formatFont('body')}
}
main { display: flex; flex-direction: column; gap: ${SPACING.gap}px; width: 440px; margin: 0 auto; }
h1 { ${formatFont('title')} }
a { color: inherit; text-decoration: none; }
a:hover { opacity: .85; }
a:active { opacity: .6; }
a:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
svg {
  flex: none; width: 20px; height: 20px; fill: none;
  stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round;
}
header {
  display: grid; place-content: center; justify-items: center; gap: ${SPACING.tiny}px;
  padding: 36px ${SPACING.screen}px; border-radius: ${RADII.card}px; text-align: center;
  background: linear-gradient(135deg, ${GRADIENTS.highlight.join(', ')}); color: var(--onFill);
}
.avatar {
  display: grid; place-items: center; width: 104px; height: 104px; margin-bottom: ${SPACING.gap}px;
  border: 3px solid var(--onFill); border-radius: 50%; object-fit: cover; font-size: 36px; font-weight: 600;
}
.details { display: flex; flex-direction: column; justify-content: center; gap: ${SPACING.gap}px; }
.button {
  display: flex; align-items: center; justify-content: center; gap: ${SPACING.small}px;
  min-height: ${SIZES.button}px; border-radius: ${RADII.pill}px;
  background: var(--fill); color: var(--onFill); ${formatFont('button')}
}
.bio, ul { border-radius: ${RADII.card}px; background: var(--card); }
.bio { padding: ${SPACING.card}px; white-space: pre-line; }
ul { padding: 0 ${SPACING.card}px; list-style: none; }
.bio:empty, ul:empty, header p:empty { display: none; }
li + li { border-top: 1px solid var(--divider); }
li a { display: flex; align-items: center; gap: ${SPACING.gap}px; padding: ${SPACING.gap}px 0; }
li b { display: block; ${formatFont('strong')} }
.tile {
  display: grid; flex: none; place-items: center; width: ${SIZES.tile}px; height: ${SIZES.tile}px;
  border-radius: ${RADII.tile}px; background: var(--tile); color: var(--primary);
}
small, footer { display: block; color: var(--secondary); ${formatFont('caption')} }
footer { grid-column: 1 / -1; margin-top: auto; padding-top: ${SPACING.gap}px; text-align: center; }
.private { display: grid; grid-column: 1 / -1; justify-items: center; gap: ${SPACING.small}px; margin-top: auto; text-align: center; }
.private p { max-width: 280px; color: var(--secondary); }
.private .avatar { border: 0; background: linear-gradient(135deg, ${GRADIENTS.brand.join(', ')}); color: var(--onFill); }
.private svg { width: 40px; height: 40px; }
@media (min-width: 760px) {
  main { display: grid; grid-template-columns: 1fr 1fr; gap: ${SPACING.screen}px; width: 820px; margin: auto; }
}`;
