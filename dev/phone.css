@font-face {
  font-family: Nunito-Regular;
  src: url('../src/assets/fonts/Nunito-Regular.ttf');
}
@font-face {
  font-family: Nunito-Bold;
  src: url('../src/assets/fonts/Nunito-Bold.ttf');
}
@font-face {
  font-family: Nunito-ExtraBold;
  src: url('../src/assets/fonts/Nunito-ExtraBold.ttf');
}
@font-face {
  font-family: Nunito-Black;
  src: url('../src/assets/fonts/Nunito-Black.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

:root {
  color-scheme: dark light;
}
html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* react-native-safe-area-context measures the insets on this element. */
body > div[style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

/* A phone detaches an inactive tab or a covered screen and keeps its layout. React Navigation's
   browser build only lowers the tab's z-index, and discards the screen's layout. */
div[style*='z-index: -1;'],
div[aria-hidden='true'][style*='display: none;'] {
  display: flex !important;
  content-visibility: hidden;
}

.status-bar {
  position: fixed;
  inset: 0 0 auto;
  z-index: 10000;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 47px;
  padding: 0 32px;
  color: white;
  font: 16px Nunito-ExtraBold;
  mix-blend-mode: difference;
  pointer-events: none;
}
.battery {
  width: 22px;
  height: 10px;
  border: 1px solid;
  border-radius: 4px;
  padding: 1px;
  background: content-box currentcolor;
}

.notification {
  position: fixed;
  inset: 50px 10px auto;
  z-index: 10001;
  display: grid;
  padding: 14px 18px;
  border: 0;
  border-radius: 22px;
  background: #e9e9ec;
  color: #141519;
  font: 15px system-ui;
  text-align: left;
  box-shadow: 0 8px 30px #0006;
}

.camera {
  flex: 1;
  background: radial-gradient(circle at 50% 42%, #57503f, #1b1914 75%);
}
.camera[data-torch='true'] {
  filter: brightness(1.6);
}

.picker {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  margin: auto 24px;
  padding: 20px;
  border-radius: 18px;
  background: white;
  box-shadow: 0 0 0 100vmax #0009;
}
.picker > * {
  flex: 1 1 40%;
  min-height: 48px;
  font: 17px system-ui;
}
.picker > input {
  flex-basis: 100%;
}

.map {
  position: absolute;
  inset: 0;
  overflow: clip;
  touch-action: none;
  user-select: none;
}
.map > canvas {
  width: 100%;
  height: 100%;
}
.map-marker {
  position: absolute;
  translate: -50% -50%;
}
.map-marker.bottom {
  translate: -50% -100%;
}
