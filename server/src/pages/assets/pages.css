* {
  box-sizing: border-box;
  margin: 0;
}

html {
  background: var(--background);
  color: var(--text);
  font:
    400 100% / 1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
  scroll-padding-top: 5.5rem;
}

h1,
h2,
h3,
dt,
strong {
  font-weight: 600;
}

h1 {
  font-size: 2rem;
  line-height: 1.1875;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.25rem;
  line-height: 1.2;
}

a {
  color: var(--accent);
  text-underline-offset: 0.15em;
}

a:active {
  opacity: 0.8;
}

:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

ul,
ol {
  padding-left: 1.5em;
}

li + li {
  margin-top: 8px;
}

::marker {
  color: var(--accent);
  font-weight: 600;
}

dd {
  color: var(--text-muted);
}

dl > div {
  padding: 12px 0;
  border-top: 1px solid var(--divider);
}

dl > div:last-child {
  padding-bottom: 0;
}

.waves {
  position: fixed;
  z-index: -1;
  inset: 0;
  width: 100%;
  height: 100lvh;
  background: linear-gradient(125deg, var(--background-gradient));
  fill: var(--wave);
}

.column {
  max-width: 48rem;
  margin: 0 auto;
  padding: 0 16px;
}

.header {
  position: sticky;
  top: 0;
  padding: 12px 0;
  border-radius: 0 0 20px 20px;
  background: var(--surface);
  box-shadow: var(--elevation);
}

.header .column {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 8px;
}

.brand,
.pill,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  font-weight: 600;
  text-decoration: none;
}

.brand {
  color: var(--text);
  font-size: 1.25rem;
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.pill {
  padding: 0 16px;
  border: 1px solid transparent;
  border-radius: 999px;
  background: var(--surface);
  box-shadow: var(--elevation);
  font-size: 0.875rem;
}

.button {
  flex: 1 1 10rem;
  min-height: 52px;
  padding: 8px 16px;
  border: 1px solid transparent;
  border-radius: 12px;
  background: var(--accent-surface);
  text-align: center;
}

.pill[aria-current] {
  border-color: var(--accent);
  background: var(--accent-surface);
}

.button.primary {
  background: var(--accent-gradient) border-box;
  color: var(--text-on-fill);
}

.crisis {
  background: var(--crisis);
  box-shadow: none;
  color: var(--text-on-fill);
  font-size: 1rem;
}

.crisis svg {
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linejoin: round;
}

.introduction {
  padding: 32px 4px 12px;
}

.introduction p {
  margin-top: 8px;
  color: var(--text-muted);
}

.card {
  margin-top: 12px;
  padding: 20px 16px;
  border: 1px solid transparent;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: var(--elevation);
}

.card > * + * {
  margin-top: 12px;
}

.card > .row {
  margin-top: 16px;
}

.callout {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--accent-surface);
}

.footer {
  padding-block: 24px 32px;
  color: var(--text-muted);
  font-size: 0.875rem;
  text-align: center;
}

.footer .row {
  justify-content: center;
  margin-bottom: 16px;
}

@media (min-width: 40rem) {
  .introduction {
    padding-top: 48px;
  }

  .card {
    margin-top: 16px;
    padding: 24px;
  }

  .button {
    flex: 0 0 auto;
    padding-inline: 24px;
  }

  dl > div {
    display: grid;
    grid-template-columns: 12rem 1fr;
    gap: 24px;
  }
}
