/* A low cover leaves the first screen to the facts. */
[data-theme='funeral'] .cover img {
  aspect-ratio: 8 / 5;
  border-radius: 0.875rem;
  object-position: 50% 25%;
}

[data-theme='funeral'] .cover {
  animation: none;
}

[data-theme='funeral'] .summary h1 {
  margin: 0;
  text-align: center;
}

[data-theme='funeral'] .brand {
  filter: grayscale(1);
}

[data-theme='funeral'] .greeting {
  text-align: center;
  text-wrap: balance;
  font-family: var(--display-font);
}

[data-theme='funeral'] .entry {
  background: var(--tint);
}

[data-theme='funeral'] .map-links a {
  --pin-color: var(--accent);
}

.facts > div {
  display: flex;
  flex-wrap: wrap;
  gap: 0 1rem;
  justify-content: space-between;
  padding: 0.7rem 0;
}

.facts dt {
  flex: none;
  color: var(--muted-text);
}

.facts dd {
  flex: 1 1 7rem;
  font-weight: 700;
  text-align: right;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 0.75rem 0.5rem;
}

.actions .button {
  flex: 1 1 9.5rem;
}

.actions .actions-primary {
  flex-basis: 100%;
}
