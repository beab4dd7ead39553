/* The color variables come from the app's theme; see server/rehearsal-page.ts. */
@import './controls.css';

@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--content);
  font:
    14px/20px Inter,
    sans-serif;
}
h1,
h2,
strong {
  font-weight: 600;
}
h1 {
  font-size: 24px;
  line-height: 36px;
}
h2 {
  font-size: 18px;
}
svg {
  flex: none;
}

main {
  display: grid;
  grid-template-columns: minmax(320px, 420px) repeat(2, minmax(332px, 402px));
  justify-content: center;
  gap: 24px;
  height: 100vh;
  min-height: 700px;
  max-height: 980px;
  padding: 16px 24px;
}
.sidebar,
.phone,
.card {
  display: flex;
  flex-direction: column;
  gap: 8px;
}
.sidebar {
  gap: 12px;
  min-height: 0;
}
.card {
  padding: 12px 16px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--card);
}
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 36px;
}
.muted {
  color: var(--muted);
}
.notice {
  display: flex;
  gap: 8px;
  padding: 8px 12px;
  border-radius: 8px;
  background: var(--warningSurface);
  color: var(--warningContent);
}

.steps li {
  display: flex;
  gap: 8px;
  counter-increment: step;
}
.steps li::before {
  content: counter(step);
  flex: none;
  width: 20px;
  height: 20px;
  border-radius: 50%;
  background: var(--primary);
  color: var(--onPrimary);
  font-size: 12px;
  font-weight: 600;
  text-align: center;
}

.device {
  display: grid;
  flex: 1;
  overflow: hidden;
  border: 6px solid light-dark(var(--content), var(--control));
  border-radius: 24px;
}
.device > * {
  grid-area: 1 / 1;
}
.device p {
  z-index: 1;
  place-self: center;
  padding: 32px;
  text-align: center;
}
.device iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.log {
  flex: 1;
  min-height: 0;
  padding-bottom: 0;
}
.log [role='log'] {
  flex: 1;
  overflow-y: auto;
}
.log ul {
  padding: 0;
}
.log li {
  display: grid;
  grid-template-columns: auto 1fr auto;
  column-gap: 12px;
  padding: 8px 0;
  border-top: 1px solid var(--outline);
  overflow-wrap: anywhere;
}
.log li svg {
  grid-row: span 2;
  width: 36px;
  height: 36px;
  padding: 9px;
  border-radius: 50%;
  overflow: visible;
  background: var(--subtle);
  color: var(--primary);
}
.log li p {
  grid-column: span 2;
}
.log time {
  font-size: 12px;
  font-variant-numeric: tabular-nums;
}
.log .empty {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 8px;
  height: 100%;
  padding-bottom: 16px;
}

@media (max-width: 1080px) {
  main {
    grid-template-columns: repeat(auto-fit, minmax(332px, 1fr));
    grid-auto-rows: 780px;
    max-width: 876px;
    height: auto;
    max-height: none;
    margin: auto;
  }
  .sidebar {
    order: 1;
    grid-column: 1 / -1;
  }
}
