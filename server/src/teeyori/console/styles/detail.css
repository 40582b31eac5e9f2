.detail {
  display: grid;
  grid-template: minmax(0, 1fr) auto / minmax(0, 1fr);
  container-type: inline-size;
}

.detail-body {
  display: flex;
  flex-direction: column;
  gap: 20px;
  padding: 26px 32px;
  overflow-y: auto;
}

.member-header {
  display: flex;
  flex-wrap: wrap;
  gap: 2px 12px;
  align-items: center;
}

.member-header .member-link {
  margin-left: auto;
  color: var(--accent);
}

.member-header p {
  width: 100%;
}

.member-link {
  font-weight: 600;
  unicode-bidi: isolate;
}

.member-link:hover {
  text-decoration: underline;
}

.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 24px;
  padding: 16px 20px;
  border-radius: 20px;
  background: var(--surface);
  text-align: center;
}

.facts > div {
  display: flex;
  flex: auto;
  flex-direction: column-reverse;
}

.facts dt {
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.facts dd {
  font-size: 1.25rem;
  font-weight: 700;
}

.viewers {
  display: grid;
  grid-template-columns: minmax(0, 2fr) repeat(2, minmax(0, 1fr));
  gap: 12px;
  margin-top: -8px;
}

.viewer figcaption {
  display: flex;
  align-items: center;
}

.viewer figcaption span {
  flex: 1;
  line-height: 1.15;
}

.viewer-frame {
  aspect-ratio: 3 / 4;
  overflow: auto;
  border-radius: 20px;
  background: var(--surface);
  scrollbar-width: none;
}

.viewer:first-child .viewer-frame {
  aspect-ratio: 3 / 2;
}

.viewer-canvas {
  position: relative;
  width: 100%;
  height: 100%;
  overflow: hidden;
  container-type: size;
  cursor: zoom-in;
}

.zoomed .viewer-canvas {
  width: 250%;
  height: 250%;
  cursor: zoom-out;
}

.viewer-canvas img {
  position: absolute;
  top: 50%;
  left: 50%;
  width: 100cqw;
  height: 100cqh;
  object-fit: contain;
  rotate: var(--rotation, 0deg);
  translate: -50% -50%;
}

.sideways .viewer-canvas img {
  width: 100cqh;
  height: 100cqw;
}

.viewer .state {
  min-height: 100%;
  padding: 12px;
  font-size: 0.875rem;
}

.viewer .state > .icon {
  display: none;
}

.viewer .state h2 {
  font-size: 0.9375rem;
}

.decision-bar {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  justify-content: end;
  padding: 16px 32px;
  border-top: 1px solid var(--border);
}

.decision-bar p {
  flex: 1 1 9rem;
  font-size: 0.9375rem;
}

.decision-bar .button {
  min-width: 10rem;
  min-height: 56px;
  font-size: 1.0625rem;
}

@container (width < 44rem) {
  .viewers {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  .viewer:first-child {
    grid-column: 1 / -1;
  }
}

@media (width < 50rem) {
  .detail {
    display: block;
  }
}
