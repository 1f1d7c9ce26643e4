/* The tokens of LOOK.md, and the parts that the public pages and the back office share. */

@font-face {
  font-family: Nunito;
  font-weight: 400;
  src: url(fonts/Nunito-Regular.ttf);
  font-display: swap;
}
@font-face {
  font-family: Nunito;
  font-weight: 700;
  src: url(fonts/Nunito-Bold.ttf);
  font-display: swap;
}
@font-face {
  font-family: Nunito;
  font-weight: 800;
  src: url(fonts/Nunito-ExtraBold.ttf);
  font-display: swap;
}
@font-face {
  font-family: Nunito;
  font-weight: 900;
  src: url(fonts/Nunito-Black.ttf);
  font-display: swap;
}

:root {
  color-scheme: light dark;
  --background: #f6f4f0;
  --surface: #ffffff;
  --surface-variant: #edeae4;
  --border: #ddd9d1;
  --text: #141519;
  --text-muted: #5b5d66;
  --primary: #c91d24;
  --primary-gradient: linear-gradient(135deg, #da252b, #a81319);
  --primary-glow: rgb(201 29 36 / 35%);
  --on-fill: #ffffff;
  --primary-text: #b3161c;
  --primary-container: #fbe7e6;
  --secondary-text: #1850b0;
  --secondary-container: #e3edfc;
  --highlight-text: #7a5600;
  --highlight-container: #faf0d4;
  --success-text: #0b6e3e;
  --success-container: #dff3e7;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #08080a;
    --surface: #141519;
    --surface-variant: #1f2026;
    --border: #2c2e36;
    --text: #ffffff;
    --text-muted: #a9abb4;
    --primary-text: #ff6b66;
    --primary-container: #2e1013;
    --secondary-text: #7db0ff;
    --secondary-container: #0f1d36;
    --highlight-text: #f1d48d;
    --highlight-container: #2b2414;
    --success-text: #4ade94;
    --success-container: #0f2a1d;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 Nunito,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1 {
  font-size: 1.75rem;
  font-weight: 900;
  line-height: 1.2;
}
h2 {
  font-size: 1.125rem;
  font-weight: 800;
}
a {
  color: inherit;
}
:focus-visible {
  outline: 2px solid var(--secondary-text);
  outline-offset: 2px;
}

.muted {
  color: var(--text-muted);
}

.caption {
  color: var(--text-muted);
  font-size: 0.875rem;
}

.wordmark {
  font-size: 1.75rem;
  font-weight: 900;
  text-decoration: none;
}
.wordmark::after {
  content: '.';
  color: var(--primary-text);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 8px 20px;
  border: 0;
  border-radius: 12px;
  background: var(--surface-variant);
  color: var(--text);
  font: inherit;
  font-weight: 800;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  filter: brightness(1.08);
}
.button:active {
  opacity: 0.8;
}
.button.primary {
  background: var(--primary) var(--primary-gradient);
  color: var(--on-fill);
  box-shadow: 0 6px 20px var(--primary-glow);
}
.button.destructive {
  background: var(--primary-container);
  color: var(--primary-text);
}

.centered-page {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  padding: 24px;
  background-image: radial-gradient(480px 360px at 50% 0, var(--primary-container), transparent);
}
.centered-page main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  width: 100%;
  max-width: 380px;
  font-size: 1.0625rem;
  text-align: center;
}
.centered-page img {
  justify-self: center;
}
.centered-page .button {
  width: 100%;
  min-height: 54px;
  border-radius: 18px;
}

.highlight {
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
  font-size: 1.375rem;
  font-weight: 800;
  letter-spacing: 0.06em;
}
