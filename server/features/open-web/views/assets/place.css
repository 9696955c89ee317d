.intro {
  display: grid;
  gap: 8px;
  margin: 0 calc(-1 * var(--gutter));
  padding: 24px var(--gutter);
  background: var(--mint);
  color: var(--pine);
}
.intro .trail {
  margin: -16px 0 -8px;
}
.intro p {
  font-size: 1rem;
}
.intro .chips {
  margin-top: 8px;
}
.intro .chips a {
  border-color: var(--white);
  font-weight: 600;
}
.prices {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 340px), 1fr));
  align-items: start;
  gap: 16px;
}
.prices .box {
  padding-bottom: 8px;
}
table {
  width: 100%;
  border-collapse: collapse;
  overflow-wrap: normal;
}
caption {
  padding-bottom: 8px;
  font-size: 1rem;
  font-weight: 600;
  text-align: left;
}
thead th {
  padding-bottom: 6px;
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 400;
}
th {
  text-align: left;
}
td,
th + th {
  padding-left: 8px;
  text-align: right;
}
td {
  color: var(--muted);
}
td b {
  color: var(--ink);
  font-size: 1rem;
}
tbody tr {
  border-top: 1px solid var(--line);
}
tbody a {
  display: block;
  padding: 12px 0;
  color: var(--forest);
  text-decoration: underline;
  text-underline-offset: 3px;
  white-space: nowrap;
}
@media (min-width: 720px) {
  .intro {
    margin: 24px 0 0;
    padding: 36px 40px;
    border-radius: 25px;
  }
}
@media (min-width: 1024px) {
  .intro {
    padding-right: 240px;
    background: var(--mint) url(/site/icon.svg) right 56px center / 140px no-repeat;
  }
  .prices {
    grid-template-columns: 1fr 1fr;
    gap: 24px;
  }
}
