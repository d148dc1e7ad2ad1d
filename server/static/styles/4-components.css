.muted {
  color: var(--muted-text);
  font-weight: 500;
}

.user-text {
  white-space: pre-line;
}

.lead,
.note {
  color: var(--muted-text);
  text-align: center;
  text-wrap: balance;
}

.note {
  font-size: 0.9375rem;
}

.section,
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0.75rem;
}

.section {
  gap: 1.25rem;
  padding: 2.5rem var(--gutter);
}

.section > h1,
.section > h2 {
  text-align: center;
}

.card {
  border: 1px solid var(--border);
  border-radius: 1.125rem;
  background: var(--card);
  box-shadow: 0 0.25rem 1rem #0000000a;
}

.button {
  display: flex;
  gap: 0.5rem;
  align-items: center;
  justify-content: center;
  min-height: 3.5rem;
  padding: 0.5rem 1rem;
  border: 1px solid var(--primary);
  border-radius: 2rem;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
  line-height: 1.3;
  text-align: center;
  text-decoration: none;
}

.button-outline {
  background: none;
  color: var(--primary);
}

.small-button {
  flex: none;
  min-height: 2.75rem;
  padding: 0 1rem;
  border-radius: 2rem;
  background: var(--tint);
  color: var(--primary);
  font-size: 1rem;
  font-weight: 700;
}

.icon-button,
.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.75rem;
  height: 2.75rem;
  color: var(--primary);
}

.icon-button {
  border: 1px solid var(--border);
  border-radius: 50%;
}

.tile {
  border-radius: 0.875rem;
  background: var(--tint);
}

.banner {
  display: flex;
  gap: 0.625rem;
  align-items: center;
  padding: 0.875rem 1rem;
  border-radius: 0.875rem;
  font-weight: 700;
  line-height: 1.5;
}

.banner-success {
  border: 1px solid;
  background: var(--success-tint);
  color: var(--success);
}

.banner-warning {
  background: var(--warning-tint);
  color: var(--warning);
  font-size: 1rem;
  font-weight: 500;
}

.banner-danger {
  background: var(--danger-tint);
  color: var(--danger);
}

.rows {
  padding: 0 var(--card-padding);
}

.rows > * {
  padding: 0.875rem 0;
}

.rows > * + *,
.disclosure > .rows {
  border-top: 1px solid var(--border);
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 0.75rem;
  align-items: center;
  line-height: 1.45;
  text-decoration: none;
}

/* The chevron of a row that is a link. */
.row::before {
  order: 1;
  color: var(--muted-text);
  font-size: 0.875rem;
}

.row-text {
  flex: 1 1 7rem;
}

.row-text small {
  display: block;
  color: var(--muted-text);
  font-size: 1rem;
}

.disclosure > summary {
  display: flex;
  gap: 0.5em;
  align-items: center;
  font-weight: 700;
}

.disclosure > summary::after {
  font-size: 0.85em;
}

.disclosure[open] > summary::after {
  transform: scaleY(-1);
}

.card > summary {
  gap: 0.75rem;
  padding: 1rem var(--card-padding);
  border-radius: inherit;
}

.card > summary::before {
  color: var(--accent);
}

.card > summary::after {
  margin-left: auto;
}

.back-bar {
  border-bottom: 1px solid var(--border);
}

.back-bar a {
  display: flex;
  gap: 0.5rem;
  align-items: center;
  padding: 0.875rem 1rem;
  font-size: 1rem;
  font-weight: 700;
  text-decoration: none;
}

.back-bar span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

@media (prefers-reduced-motion: no-preference) {
  .button {
    transition: transform 0.12s;
  }

  .button:active {
    transform: scale(0.98);
  }
}
