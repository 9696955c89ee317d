/* Compact cards on a phone, and large ones in a grid when wide. */
.cards {
  display: grid;
  gap: 20px;
}
.card {
  position: relative;
  display: flex;
  gap: 12px;
  min-width: 0;
  content-visibility: auto;
  contain-intrinsic-height: auto 112px;
}
.card .photo {
  display: grid;
  flex: none;
  place-items: center;
  width: 112px;
  height: 112px;
  overflow: hidden;
  border-radius: 20px;
  background: var(--fill);
  color: var(--disabled);
  font-size: 2rem;
}
.card img {
  width: 100%;
  height: 100%;
  min-height: 0;
  object-fit: cover;
}
.card .words {
  min-width: 0;
}
.card .price {
  font-size: 1.0625rem;
  font-weight: 600;
}
.card .price span {
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 400;
}
.card h3 {
  overflow: hidden;
  font-size: 0.875rem;
  white-space: nowrap;
  text-overflow: ellipsis;
}
.card h3 a::after {
  position: absolute;
  inset: 0;
  content: '';
}
.card:hover h3 {
  text-decoration: underline;
}
.card:has(:focus-visible) {
  border-radius: 20px;
  outline: 2px solid var(--ink);
  outline-offset: 4px;
}
.card .costs,
.card .muted,
.brief {
  font-size: 0.75rem;
}
.card .costs,
.brief {
  color: var(--label);
}
.brief {
  display: flex;
  flex-wrap: wrap;
  gap: 2px 12px;
  margin-top: 4px;
}
.brief li {
  display: flex;
  align-items: center;
  gap: 5px;
}
.brief .icon {
  color: var(--forest);
}
@media (min-width: 720px) {
  .cards {
    grid-template-columns: repeat(auto-fill, minmax(300px, 1fr));
    gap: 32px 24px;
  }
  .card {
    flex-direction: column;
    contain-intrinsic-height: auto 390px;
  }
  .card .photo {
    width: 100%;
    height: auto;
    aspect-ratio: 4/3;
    border-radius: 25px;
  }
  .card .words {
    padding: 0 4px;
  }
  .card .price {
    font-size: 1.25rem;
  }
  .card h3 {
    margin-top: 4px;
    font-size: 1rem;
  }
  .card .price span,
  .card .costs,
  .card .muted,
  .brief {
    font-size: 0.875rem;
  }
}
