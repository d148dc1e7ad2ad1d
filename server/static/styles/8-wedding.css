[data-theme='wedding'] .hero {
  padding-bottom: 2rem;
}

/* An arch within a hairline frame. */
[data-theme='wedding'] .cover {
  padding: 0.4375rem;
  border: 1px solid #c89a6a80;
  border-radius: 16rem 16rem 1.5rem 1.5rem;
}

[data-theme='wedding'] .cover img {
  aspect-ratio: 6 / 7;
  border-radius: 16rem 16rem 1rem 1rem;
}

[data-theme='wedding'] .summary {
  margin: 0.375rem 0 0.25rem;
  font-family: var(--display-font);
  text-align: center;
}

[data-theme='wedding'] .summary h1 {
  margin: 0.375rem 0 0.75rem;
}

[data-theme='wedding'] .summary span {
  display: inline-block;
}

[data-theme='wedding'] .sections .section {
  padding-block: 3.25rem;
}

.eyebrow,
[data-theme='wedding'] [data-eyebrow]::before {
  color: var(--accent);
  font-size: 0.9375rem;
  font-weight: 400;
  letter-spacing: 0.22em;
  text-indent: 0.22em;
}

[data-theme='wedding'] [data-eyebrow]::before {
  content: attr(data-eyebrow);
  /* The empty alternative text hides the ornament from screen readers. */
  content: attr(data-eyebrow) / '';
  display: block;
  margin-bottom: 0.5rem;
  font-size: 0.8125rem;
  text-transform: uppercase;
}

[data-theme='wedding'] .greeting,
[data-theme='wedding'] .sections .lead,
[data-theme='wedding'] .entry .user-text {
  font-family: var(--display-font);
}

[data-theme='wedding'] .greeting {
  line-height: 2.05;
}

.month {
  width: 100%;
  padding: 0.75rem 0;
  border-block: 1px solid #c89a6a80;
  border-spacing: 0;
  font-family: var(--display-font);
  table-layout: fixed;
  text-align: center;
}

.month caption {
  padding: 0.25rem 0 0.75rem;
  color: var(--accent);
  font-size: 1.375rem;
}

.month th,
.month td {
  height: 2.625rem;
  padding: 0;
}

.month th {
  font-size: 0.9375rem;
}

.month tr > :first-child {
  color: var(--accent);
}

.month mark {
  display: inline-grid;
  place-items: center;
  width: 2.375rem;
  height: 2.375rem;
  border-radius: 50%;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
}

.countdown {
  color: var(--primary);
  font: 700 1.25rem var(--display-font);
  text-align: center;
}
