body {
  margin: 0;
  background: #0d0d19;
  color: #b0b3c7;
  font:
    14px/1.5 system-ui,
    sans-serif;
  color-scheme: dark;
}
main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 40px;
  padding: 20px;
}
.phone {
  width: 390px;
  height: min(844px, 100vh - 60px);
  border: 10px solid #2a2d45;
  border-radius: 32px;
  background: #1a1a2e;
}
aside {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 440px;
  max-height: calc(100vh - 40px);
  overflow-y: auto;
}
h1 {
  display: flex;
  align-items: center;
  gap: 10px;
  margin: 8px 0;
  color: #fff;
  font-size: 22px;
}
h1 img {
  width: 36px;
  border-radius: 10px;
}
h1 small {
  color: #b0b3c7;
  font-size: 14px;
  font-weight: 400;
}
h2 {
  margin: 0;
  color: #fff;
  font-size: 16px;
}
section {
  padding: 16px;
  border-radius: 18px;
  background: #1a1a2e;
}
p {
  margin: 8px 0 0;
}
code {
  padding: 2px 6px;
  border-radius: 6px;
  background: #253659;
  color: #fff;
  user-select: all;
}
a {
  color: #7db3f2;
}
button {
  padding: 8px 14px;
  border: 0;
  border-radius: 999px;
  background: #253659;
  color: #7db3f2;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
