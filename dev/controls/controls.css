:root {
  color-scheme: dark light;
  background: #2a2b31;
  color: #fff;
  font: 14px system-ui;
}
#root {
  display: flex;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  padding: 16px;
}
iframe {
  flex: none;
  height: min(844px, 100vh - 52px);
  border: 8px solid #000;
  border-radius: 48px;
}
aside {
  display: grid;
  gap: 12px;
  width: 340px;
  color-scheme: dark;
}
fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  border: 1px solid #44464f;
  border-radius: 12px;
}
label,
form {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
input:not([type='checkbox']),
select {
  box-sizing: border-box;
  width: 170px;
}
ul {
  max-height: 130px;
  margin: 0;
  padding-left: 18px;
  overflow: auto;
  overflow-wrap: anywhere;
}
a {
  color: #ff9a92;
}
