/* The values are those of LOOK.md. */

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url("Inter_400Regular.ttf");
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url("Inter_600SemiBold.ttf");
}

:root {
  color-scheme: light dark;
  --background: #f8f7ff;
  --background-gradient: #fef4ec, #faebf8, #d9d5fd, #cfdffd;
  --wave: #ffffff59;
  --surface: #ffffff;
  --divider: #e4e2f5;
  --text: #0e202f;
  --text-muted: #4d596b;
  --text-on-fill: #ffffff;
  --accent: #5436dd;
  --accent-surface: #efebff;
  --accent-gradient: linear-gradient(136deg, #7657ea, #5436dd);
  --crisis: #c42d3f;
  --elevation: 0 2px 12px #5436dd1a;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f1728;
    --background-gradient: #1a1740, #121a38, #0f1728, #0d1a33;
    --wave: #b3b0fb08;
    --surface: #1a2440;
    --divider: #2c375c;
    --text: #ededed;
    --text-muted: #aebad0;
    --accent: #b3b0fb;
    --accent-surface: #272f57;
    --elevation: 0 0 0 1px var(--divider);
  }
}
