@font-face {
  font-family: Inter;
  src: url('/fonts/400Regular/Inter_400Regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600 700;
  src: url('/fonts/600SemiBold/Inter_600SemiBold.ttf');
}

body {
  max-width: 1080px;
  margin: auto;
  padding: env(safe-area-inset-top) 24px 96px;
  background: #fbf8f2;
  color: #123b37;
  font:
    17px/1.55 Inter,
    sans-serif;
}

a {
  color: inherit;
  text-decoration: none;
}

p {
  margin: 8px 0 20px;
  color: #4a625f;
}

h1,
h2 {
  margin: 0;
  letter-spacing: -0.03em;
}

h1 {
  font-size: clamp(40px, 6vw, 68px);
  line-height: 1.05;
}

h2 {
  font-size: 21px;
}

header,
header > * {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 10px;
}

header {
  padding: 22px 0;
  font-size: 20px;
}

header img {
  width: 40px;
}

nav {
  gap: 28px;
  font-size: 16px;
}

section {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(250px, 1fr));
  gap: 20px;
  margin-bottom: 20px;
}

.hero {
  align-items: center;
  padding: 24px 0 32px;
}

.hero img {
  justify-self: center;
  width: min(100%, 390px);
}

.hero p {
  margin: 18px 0;
  font-size: 19px;
}

.hero .eyebrow {
  color: #0f766e;
  font-size: 15px;
  font-weight: 600;
}

.button {
  display: inline-block;
  padding: 14px 28px;
  border-radius: 28px;
  background: #0f4c45;
  color: #fff;
  font-weight: 600;
}

#treatments div,
footer {
  padding: 28px;
  border-radius: 24px;
  background: #fff;
}

footer {
  background: #e2f4ef;
}

@media (max-width: 520px) {
  nav {
    display: none;
  }
}
