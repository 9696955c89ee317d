/* Every public page. The colours are the app's, by the names in its theme. */
:root {
  --white: #ffffff;
  --ink: #111827;
  --label: #374151;
  --muted: #656c7a;
  --brand: #0a8763;
  --forest: #20604c;
  --pine: #143d31;
  --mint: #e8f5f0;
  --wash: #f9fafb;
  --fill: #f3f4f6;
  --line: #e5e7eb;
  --disabled: #d1d5db;
  --good: #15793a;
  --goodTint: #dcfce7;
  --info: #2c62ba;
  --infoTint: #dbeafe;
  --neutral: #4b5563;
  --gutter: 16px;
}
/* A face that comes late waits for the next page, since swapping it in would move the words. */
@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: optional;
  src: url(/site/inter-400.woff2);
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: optional;
  src: url(/site/inter-600.woff2);
}
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--white);
  color: var(--ink);
  font:
    0.875rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
h3,
b,
dd,
th,
.strong {
  font-weight: 600;
}
h1 {
  font-size: 1.5625rem;
  line-height: 1.28;
  letter-spacing: -0.015em;
}
h2 {
  font-size: 1.25rem;
  line-height: 1.3;
}
h3 {
  font-size: 1rem;
}
ul {
  list-style: none;
}
a {
  color: inherit;
  text-decoration: none;
}
a:active {
  opacity: 0.75;
}
:focus-visible {
  outline: 2px solid var(--ink);
  outline-offset: 2px;
}
img {
  display: block;
}
main {
  flex: 1;
}
section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  margin-top: 28px;
}
.page {
  width: 100%;
  max-width: 1200px;
  margin: 0 auto;
  padding: 0 var(--gutter);
}
.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: currentColor;
}
.muted,
.caption {
  color: var(--muted);
}
.caption {
  font-size: 0.75rem;
}
.top {
  border-bottom: 1px solid var(--line);
}
.top .page {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 20px;
  min-height: 60px;
}
.logo {
  display: flex;
  align-items: center;
  gap: 3px;
  min-height: 44px;
  margin-right: auto;
  color: var(--pine);
  font-size: 1.4rem;
  font-weight: 600;
  letter-spacing: -0.03em;
}
.logo svg {
  width: 32px;
  height: 32px;
}
.plain {
  display: none;
  padding: 12px 0;
  font-weight: 600;
}
.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 50px;
  padding: 8px 24px;
  border-radius: 12px;
  background: linear-gradient(to right, var(--brand), var(--forest));
  color: var(--white);
  font-size: 1rem;
  font-weight: 600;
  text-align: center;
}
.button:hover {
  filter: brightness(0.96);
}
.secondary {
  border: 1px solid;
  border-radius: 25px;
  background: var(--white);
  color: var(--forest);
  font-size: 0.875rem;
}
.small {
  min-height: 44px;
  padding: 0 18px;
}
.box {
  display: grid;
  gap: 12px;
  padding: 16px;
  border: 1px solid var(--line);
  border-radius: 20px;
}
.disc {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--mint);
  color: var(--forest);
  font-size: 16px;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.chips a {
  display: flex;
  align-items: center;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--disabled);
  border-radius: 22px;
  background: var(--white);
}
.chips a:hover {
  border-color: var(--pine);
}
.trail {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 4px;
  color: var(--label);
}
.trail a {
  padding: 12px 0;
}
.trail a:hover,
.foot a:hover,
.plain:hover {
  text-decoration: underline;
}
.message {
  display: grid;
  justify-items: center;
  gap: 12px;
  text-wrap: balance;
  max-width: 34rem;
  margin: 48px auto 40px;
  text-align: center;
}
.message .disc {
  width: 72px;
  height: 72px;
  font-size: 26px;
}
.message p {
  color: var(--muted);
  font-size: 1rem;
}
.actions,
.actions .chips {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 12px;
  margin-top: 4px;
}
.foot {
  margin-top: 48px;
  padding: 28px 0 16px;
  border-top: 1px solid var(--line);
  background: var(--wash);
}
.foot nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0 22px;
  margin-top: 8px;
  color: var(--label);
}
.foot nav + nav {
  padding-top: 8px;
  border-top: 1px solid var(--line);
}
.foot a {
  padding: 12px 0;
}
@media (min-width: 720px) {
  :root {
    --gutter: 32px;
  }
  h1 {
    font-size: 2rem;
  }
  section {
    gap: 16px;
    margin-top: 36px;
  }
  section > .button {
    justify-self: center;
  }
  .top .page {
    min-height: 68px;
  }
  .plain {
    display: block;
  }
  .box {
    padding: 20px;
  }
}
