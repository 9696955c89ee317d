.back {
  position: sticky;
  top: 0;
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 8px 0;
  background: var(--white);
}
.back h1 {
  overflow: hidden;
  font-size: 1.0625rem;
  white-space: nowrap;
  text-overflow: ellipsis;
}
.photos {
  display: grid;
  gap: 16px;
  max-width: 960px;
  margin: 8px auto 0;
}
/* Each has its room before it loads, so that a link to the fifth lands on the fifth. */
.photos img {
  width: 100%;
  max-height: 85vh;
  aspect-ratio: 4/3;
  border-radius: 20px;
  background: var(--fill);
  object-fit: contain;
  scroll-margin-top: 68px;
}
.photos .button {
  justify-self: center;
}
