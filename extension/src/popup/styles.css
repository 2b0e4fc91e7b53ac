/* The variables are the app's design tokens, which index.ts defines. */
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}
* {
  box-sizing: border-box;
  margin: 0;
}
:root {
  color-scheme: dark light;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
body {
  width: 360px;
  padding: var(--space-card) var(--space-screen) var(--space-screen);
  background: var(--background);
  color: var(--text);
  font:
    15px/21px -apple-system,
    'Segoe UI',
    Roboto,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: center;
  gap: var(--space-small);
  margin-bottom: var(--space-card);
  font-size: 16px;
  font-weight: 700;
}
header img {
  width: 28px;
  height: 28px;
}
main,
form,
.card,
.introduction {
  display: grid;
  gap: var(--space-gap);
}
h1 {
  font-size: 20px;
  font-weight: 600;
  line-height: 26px;
}
h2 {
  display: flex;
  justify-content: space-between;
  font-size: 16px;
}
p,
label,
h2 span {
  color: var(--secondary);
}
label,
h2 span,
.card p,
.error {
  font-size: 13px;
  line-height: 18px;
}
label {
  margin-top: var(--space-small);
  font-weight: 600;
}
form,
.introduction {
  gap: var(--space-small);
}
input,
button {
  height: 48px;
  font: inherit;
  font-size: 16px;
  font-weight: 600;
}
input {
  min-width: 0;
  border: 1px solid var(--divider);
  border-radius: var(--radius-input);
  background: var(--card);
  color: var(--text);
  font-size: 18px;
  letter-spacing: 3px;
  text-align: center;
  text-transform: uppercase;
}
input:focus-visible {
  outline-offset: -1px;
}
input[aria-invalid] {
  outline-color: var(--error);
}
button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-small);
  margin-top: var(--space-small);
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--fill);
  color: var(--onFill);
  cursor: pointer;
}
button:active,
button:disabled {
  opacity: 0.7;
}
ul {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  padding: 0;
}
li {
  display: flex;
  align-items: center;
  gap: var(--space-tiny);
  padding: var(--space-tiny) 10px;
  border-radius: var(--radius-pill);
  background: var(--tint);
  color: var(--primary);
  font-size: 12px;
  font-weight: 600;
  line-height: 16px;
}
li.missing {
  background: none;
  box-shadow: inset 0 0 0 1px var(--divider);
  color: var(--secondary);
  font-weight: 400;
}
.icon {
  font: 20px/1 Ionicons;
}
li .icon {
  font-size: 12px;
}
.error {
  color: var(--error);
}
.error:empty {
  display: none;
}
.introduction {
  justify-items: center;
  text-align: center;
}
.illustration {
  --ring: color-mix(in srgb, var(--primary) 8%, transparent);
  display: grid;
  place-items: center;
  width: 68px;
  height: 68px;
  margin: 32px 0 40px;
  border-radius: 50%;
  background: var(--brand);
  box-shadow:
    0 0 0 14px var(--ring),
    0 0 0 30px var(--ring);
  color: var(--onFill);
}
.illustration .icon {
  font-size: 30px;
}
.card {
  padding: var(--space-card);
  border-radius: var(--radius-card);
  background: var(--card);
}
.person {
  grid-template-columns: auto 1fr;
  align-items: center;
}
.person h1,
.person p {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.avatar {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: 50%;
  background: var(--divider);
  color: var(--onFill);
  font-size: 20px;
  font-weight: 600;
  object-fit: cover;
}
.notice {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: var(--space-gap);
  border-radius: var(--radius-input);
  background: color-mix(in srgb, var(--tone) 13%, transparent);
  font-size: 14px;
  font-weight: 600;
}
.notice .icon {
  color: var(--tone);
}
.primary {
  --tone: var(--primary);
}
.success {
  --tone: var(--success);
}
.accent {
  --tone: var(--accent);
}
.bar {
  height: 12px;
  border-radius: var(--radius-pill);
  background: var(--divider);
}
.bar:nth-child(even) {
  width: 60%;
}
.person .bar + .bar {
  margin-top: var(--space-gap);
}
@media (prefers-reduced-motion: no-preference) {
  .skeleton > * {
    animation: pulse 0.8s infinite alternate;
  }
}
@keyframes pulse {
  to {
    opacity: 0.55;
  }
}
