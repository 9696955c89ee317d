.when-wide {
  display: none;
}
.gallery {
  position: relative;
  margin: 0 calc(-1 * var(--gutter));
}
.tiles {
  display: flex;
  gap: 4px;
  height: min(75vw, 44vh);
  min-height: 220px;
  overflow: auto hidden;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}
/* What a tile holds is not fetched until the tile is near. */
.tiles a {
  flex: 0 0 100%;
  min-width: 0;
  min-height: 0;
  background: var(--fill);
  outline-offset: -4px;
  scroll-snap-align: start;
  content-visibility: auto;
}
.tiles img,
.tiles span {
  display: block;
  width: 100%;
  height: 100%;
  background: center/cover;
  object-fit: cover;
}
.tiles span {
  background-image: var(--until-swiped, var(--photo));
}
/* Browsers count the next two tiles as in view, so those also wait for the row to move. */
@media (max-width: 719px) {
  @supports (animation-timeline: scroll()) {
    .tiles {
      --until-swiped: none;
      animation: swiped both;
      animation-timeline: scroll(self inline);
      animation-range: 0 4px;
    }
  }
}
@keyframes swiped {
  to {
    --until-swiped: initial;
  }
}
.all {
  position: absolute;
  right: 16px;
  bottom: 12px;
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding: 0 16px;
  border-radius: 22px;
  background: rgb(0 0 0 / 65%);
  color: var(--white);
  font-weight: 600;
}
.headline {
  display: grid;
  gap: 8px;
  padding: 20px 0;
}
.pills {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.pill {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 4px 10px;
  border-radius: 13px;
  background: var(--fill);
  color: var(--neutral);
  font-size: 0.75rem;
  font-weight: 600;
}
.good {
  background: var(--goodTint);
  color: var(--good);
}
.info {
  background: var(--infoTint);
  color: var(--info);
}
.place {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--muted);
  font-size: 1rem;
}
.place .icon {
  font-size: 0.8rem;
}
.key-facts,
.features {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(9rem, 1fr));
  gap: 16px 8px;
}
.key-facts {
  padding: 20px 0;
  border: solid var(--line);
  border-width: 1px 0;
}
.key-facts li,
.features li,
.assurances li,
.aside {
  display: flex;
  align-items: center;
  gap: 10px;
}
.key-facts .caption,
.ask .caption {
  display: block;
}
.features,
.about,
.aside,
.assurances {
  color: var(--label);
}
.checks,
.checks ul {
  display: grid;
  gap: 10px;
  scroll-margin-top: 120px;
}
.checks h3 {
  font-size: 1rem;
  font-weight: 600;
}
.checks li {
  align-items: start;
  margin: 0;
}
.pills a {
  display: flex;
}
.features .icon {
  font-size: 1.1rem;
}
.charges div,
.ruled div {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 16px;
}
.charges {
  display: grid;
  gap: 12px;
}
.ruled div {
  padding: 10px 0;
  border-bottom: 1px solid var(--line);
}
dt {
  color: var(--muted);
}
.totals {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.totals div {
  flex: 1 1 8rem;
  padding: 12px;
  border-radius: 16px;
  background: var(--mint);
}
.totals dt {
  color: var(--forest);
  font-size: 0.75rem;
}
.totals dd {
  color: var(--pine);
  font-size: 1.125rem;
}
.band {
  position: relative;
  height: 48px;
}
.band::before,
.band::after,
.band i,
.band b {
  position: absolute;
  border-radius: 12px;
  content: '';
}
.band::before {
  inset: auto 0 5px;
  height: 10px;
  background: linear-gradient(
    to right,
    var(--fill) var(--start),
    #9dcfc1 0 calc(var(--start) + var(--width)),
    var(--fill) 0
  );
}
.band i {
  bottom: 0;
  left: calc(50% - 2px);
  width: 4px;
  height: 20px;
  background: var(--forest);
}
.band::after {
  bottom: 0;
  left: calc(var(--at) - 10px);
  box-sizing: border-box;
  width: 20px;
  height: 20px;
  border: 3px solid var(--white);
  background: var(--ink);
  box-shadow: 0 0 12px rgb(0 0 0 / 12.5%);
}
.band b {
  left: var(--at);
  padding: 2px 10px;
  background: var(--ink);
  color: var(--white);
  font-size: 0.75rem;
  white-space: nowrap;
  transform: translateX(calc(-1 * var(--at)));
}
.figures {
  display: flex;
  margin-top: -6px;
  text-align: center;
}
.figures div {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
}
.figures dt {
  font-size: 0.75rem;
}
.about {
  font-size: 1rem;
  white-space: pre-line;
}
.aside {
  padding: 16px;
  border-radius: 20px;
  background: var(--wash);
}
.particulars > .button {
  margin: 28px 0;
}
.contact {
  position: sticky;
  bottom: 0;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  margin: 0 calc(-1 * var(--gutter));
  padding: 12px var(--gutter);
  border-top: 1px solid var(--line);
  background: var(--white);
}
.contact .button {
  flex: 1 1 auto;
}
.ask b {
  font-size: 1.5rem;
  line-height: 1.25;
}
.foot {
  margin-top: 0;
}
/* So that the pinned bar never covers what has the focus. */
html {
  scroll-padding-bottom: 88px;
}
@media (min-width: 720px) {
  .when-wide {
    display: block;
  }
  .gallery {
    margin: 0;
  }
  .tiles {
    display: grid;
    grid-template: 1fr 1fr / 2fr 1fr;
    gap: 8px;
    height: clamp(320px, 44vw, 440px);
    overflow: hidden;
    border-radius: 25px;
  }
  .tiles a:first-child,
  .of-2 a {
    grid-row: span 2;
  }
  .tiles a:nth-child(n + 4) {
    display: none;
  }
  .tiles a:hover {
    filter: brightness(0.94);
  }
  .of-1 {
    grid-template-columns: 1fr;
  }
  .listing {
    display: grid;
    grid-template-columns: minmax(0, 1fr) clamp(260px, 31%, 360px);
    align-items: start;
    gap: clamp(28px, 5vw, 64px);
  }
  .headline {
    padding-top: 28px;
  }
  .key-facts,
  .features {
    grid-template-columns: repeat(auto-fill, minmax(11.5rem, 1fr));
  }
  .particulars > .button {
    width: fit-content;
    margin: 36px 0 48px;
  }
  .contact {
    top: 24px;
    bottom: auto;
    display: grid;
    gap: 12px;
    margin: 28px 0 48px;
    padding: 24px;
    border: 1px solid var(--line);
    border-radius: 20px;
    box-shadow: 0 0 12px rgb(0 0 0 / 8%);
  }
  .ask b {
    font-size: 1.75rem;
  }
  .assurances li {
    align-items: start;
    margin-top: 10px;
  }
  .assurances .icon {
    margin-top: 1px;
    color: var(--forest);
  }
}
@media (min-width: 1024px) {
  .of-4,
  .of-5 {
    grid-template-columns: 2fr 1fr 1fr;
  }
  .of-4 a:nth-child(2) {
    grid-row: span 2;
  }
  .tiles a:nth-child(n + 4) {
    display: block;
  }
}
