[data-theme='wedding'] .hero {
  padding-bottom: 2rem;
}

/* An arch within a hairline frame. */
[data-theme='wedding'] .cover {
  position: relative;
  overflow: hidden;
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

[data-theme='wedding'] .sections::before {
  content: '';
  display: block;
  height: 3rem;
  margin: 1.75rem 0 -2.5rem;
  background: url('ornaments/branch.svg') center / contain no-repeat;
}

[data-theme='wedding'] .sections > .section-tinted:first-child {
  background: none;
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
[data-theme='wedding'] .family .muted,
[data-theme='wedding'] .entry .user-text {
  /* The serif's thin strokes need the full text color. */
  color: var(--text);
  font-family: var(--display-font);
}

[data-theme='wedding'] .greeting {
  line-height: 2.05;
  text-align: center;
  text-wrap: balance;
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

/* Petals drift over the cover once, within the five seconds that need no pause control. */
@media (prefers-reduced-motion: no-preference) {
  [data-theme='wedding'] .cover:not(.cover-cancelled)::after {
    content: '';
    position: absolute;
    inset: 0;
    background: url('ornaments/petals.svg') center / cover;
    opacity: 0;
    animation: drift 4.8s ease-in-out;
    pointer-events: none;
  }
}

@keyframes drift {
  from {
    transform: translate(8%, -45%) rotate(-6deg);
  }

  20%,
  70% {
    opacity: 1;
  }

  to {
    transform: translate(-8%, 40%) rotate(8deg);
  }
}
