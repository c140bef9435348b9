:root {
  color-scheme: light dark;
  --background: light-dark(#f8f7ff, #0f1728);
  --surface: light-dark(#ffffff, #1a2440);
  --divider: light-dark(#d5d2ee, #2c375c);
  --text: light-dark(#0e202f, #ededed);
  --text-muted: light-dark(#4d596b, #aebad0);
  --accent: light-dark(#5436dd, #b3b0fb);
  --accent-surface: light-dark(#efebff, #272f57);
  --shadow: 0 4px 16px #5436dd14;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    14px/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header,
main {
  padding: 20px max(16px, 50vw - 560px);
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px;
  border-radius: 0 0 20px 20px;
  background: var(--surface);
  box-shadow: var(--shadow);
  img {
    width: 48px;
    border-radius: 12px;
  }
  div {
    flex: 1 1 200px;
  }
  a {
    padding: 12px 20px;
    border-radius: 12px;
    background: linear-gradient(135deg, #7657ea, #5436dd);
    color: #ffffff;
    font-weight: 600;
    text-decoration: none;
  }
}
main {
  display: grid;
  gap: 24px;
  @media (min-width: 900px) {
    grid-template-columns: 3fr 2fr 2fr;
  }
}
section {
  display: grid;
  align-content: start;
  gap: 12px;
}
article {
  display: grid;
  gap: 4px;
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: var(--shadow);
}
h1 {
  font-size: 20px;
}
h2,
h3 {
  font-size: 16px;
  font-weight: 600;
}
p {
  color: var(--text-muted);
}
.detail {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  font-size: 12px;
  time {
    flex: none;
  }
}
.text {
  white-space: pre-wrap;
}
.code {
  justify-self: start;
  margin: 4px 0;
  padding: 4px 16px;
  border-radius: 12px;
  background: var(--accent-surface);
  font:
    600 28px/1.5 ui-monospace,
    monospace;
  letter-spacing: 0.15em;
}
.code,
.address {
  color: var(--accent);
  user-select: all;
}
.empty {
  padding: 32px 16px;
  border: 1px dashed var(--divider);
  border-radius: 16px;
  text-align: center;
}
