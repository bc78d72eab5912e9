@font-face {
  font-family: Poppins;
  src: url('../../../src/assets/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: Poppins;
  font-weight: 600;
  src: url('../../../src/assets/fonts/Poppins-SemiBold.ttf');
}

body {
  margin: 0;
  background: #dfe7ef;
  color: #0e1c2b;
  font: 13px/20px Poppins, sans-serif;
  accent-color: #0c5fa0;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 28px;
  padding: 16px;
}

iframe {
  flex: none;
  border: 6px solid #0e1c2b;
  border-radius: 44px;
  background: #f4f7fa;
}

aside {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
  width: 640px;
}

header,
.wide {
  grid-column: 1 / -1;
}

header,
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 32px;
}

section {
  padding: 4px 16px 16px;
  border-radius: 20px;
  background: #fff;
}

h1 {
  margin: 8px 4px;
  font-size: 22px;
}

h2 {
  margin: 12px 0 4px;
  font-size: 15px;
}

p,
dt {
  margin: 0;
  color: #55677a;
}

dl,
dd {
  margin: 0;
  white-space: pre-line;
  overflow-wrap: anywhere;
}

dl > div {
  display: grid;
  grid-template-columns: 100px 1fr;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 6px 0;
}

button,
select,
input[type='number'] {
  padding: 4px 10px;
  border: 0;
  border-radius: 8px;
  background: #ebf0f5;
  color: inherit;
  font: inherit;
}

input[type='number'] {
  flex: 1;
  width: 0;
}

button {
  background: #e4f0fa;
  color: #0c5fa0;
  cursor: pointer;
}

button.primary {
  background: #0c5fa0;
  color: #fff;
}

/* In a phone-sized window the app fills the viewport and the controls follow below it. */
@media (max-width: 500px) {
  main {
    padding: 0;
  }

  iframe {
    width: 100vw;
    height: 100vh;
    border: 0;
    border-radius: 0;
  }

  aside {
    grid-template-columns: 1fr;
    margin: 12px;
  }
}
