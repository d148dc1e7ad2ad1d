/* Rows of two and three photos alternate, and the photos of an incomplete last row widen. */
.gallery {
  display: flex;
  flex-wrap: wrap;
  gap: 0.25rem;
  overflow: hidden;
  border-radius: 1.125rem;
}

.gallery a {
  flex: 1 1 30%;
  height: 9rem;
  background: var(--tint);
}

.gallery a:nth-child(5n + 1),
.gallery a:nth-child(5n + 2),
.gallery a:nth-child(5n + 3):last-child {
  flex-basis: 45%;
  height: 14rem;
}

.gallery a:nth-child(5n + 1):last-child {
  height: 22rem;
}

.gallery a:focus-visible {
  padding: 0.25rem;
  outline-offset: -2px;
}

.gallery img {
  width: 100%;
  height: 100%;
  object-fit: cover;
  object-position: 50% 30%;
}

.viewer {
  display: none;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  border: 0;
  background: #0c0a0a;
  color: #fff;
  --primary: #fff;
  --border: #fff4;
}

.viewer[open] {
  display: grid;
  grid-template: auto minmax(0, 1fr) auto / minmax(0, 1fr);
}

html:has(.viewer[open]) {
  overflow: hidden;
}

.viewer-close {
  margin: 0.75rem 0.75rem 0.75rem auto;
}

.viewer-slides {
  display: flex;
  overflow-x: auto;
  outline: 0;
  overscroll-behavior: contain;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}

.viewer-slides img {
  flex: none;
  width: 100%;
  height: 100%;
  object-fit: contain;
  scroll-snap-align: center;
  scroll-snap-stop: always;
}

.viewer-controls {
  display: flex;
  gap: 24px;
  align-items: center;
  justify-content: center;
  padding: 1rem 1rem 1.75rem;
}

.viewer-controls output {
  min-width: 4rem;
  text-align: center;
}
