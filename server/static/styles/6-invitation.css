.sender {
  background: var(--success-tint);
  color: var(--success);
  font-size: clamp(0.8125rem, 4.05vw, 0.9375rem);
}

.sender-unverified {
  background: var(--warning-tint);
  color: var(--warning);
}

.sender > summary {
  justify-content: center;
  min-height: 2.875rem;
  padding: 0.4rem 0.75rem;
  line-height: 1.3;
  outline-offset: -3px;
}

.sender p {
  max-width: 32rem;
  margin: 0 auto;
  padding: 0 var(--gutter) 1rem;
  color: var(--text);
  font-size: 1rem;
  text-align: center;
}

.hero {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 1.25rem;
  padding: var(--gutter);
}

.cover img {
  width: 100%;
  aspect-ratio: 5 / 4;
  border-radius: 1.5rem;
  background: var(--tint);
  object-fit: cover;
  object-position: 50% 30%;
}

.cover-cancelled {
  filter: grayscale(1);
}

.summary h1 {
  margin: 0.625rem 0 0.25rem;
  font-size: 1.875rem;
  line-height: 1.3;
}

.tags {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}

.tag {
  padding: 0.2rem 0.8rem;
  border-radius: 1rem;
  background: var(--tint);
  color: var(--primary);
  font-size: 0.9375rem;
  font-weight: 700;
}

.tag-solid {
  background: var(--primary);
  color: var(--on-primary);
}

.meeting-host {
  margin-top: 0.375rem;
}

.section-tinted {
  background: var(--surface);
}

/* A short description is centered, and a long one keeps its left edge. */
.greeting {
  justify-self: center;
  line-height: 1.8;
}

.card-message {
  padding: 1.5rem;
  border-radius: 1.125rem;
  background: var(--tint);
  font-family: var(--display-font);
  line-height: 1.8;
  text-align: center;
  text-wrap: balance;
}

.card-message figcaption {
  margin-top: 0.5rem;
  color: var(--primary);
  font-size: 1rem;
  font-weight: 700;
}

.family {
  margin-bottom: 0.5rem;
  font-family: var(--display-font);
  line-height: 2;
  text-align: center;
}

/* A name moves to the next line as a whole. */
.family strong {
  display: inline-block;
}

.family::before {
  content: '';
  display: block;
  width: 1px;
  height: 2.25rem;
  margin: 0 auto 1.25rem;
  background: var(--accent);
  opacity: 0.4;
}

.map-links {
  display: flex;
  flex-wrap: wrap;
  border-top: 1px solid var(--border);
}

.map-links a {
  flex: 1 1 5.5rem;
  padding: 1rem 0.25rem 0.875rem;
  font-size: 1rem;
  font-weight: 700;
  line-height: 1.3;
  text-align: center;
  text-decoration: none;
}

.map-links a + a {
  border-left: 1px solid var(--border);
}

/* A map pin in the color of each service. */
.map-links a::before {
  content: '';
  display: block;
  width: 0.5rem;
  height: 0.5rem;
  margin: 0 auto 0.75rem;
  border: 0.4rem solid var(--pin-color);
  border-radius: 50% 50% 0;
  transform: rotate(45deg);
}

.map-naver {
  --pin-color: #03c75a;
}

.map-kakao {
  --pin-color: #f7cf00;
}

.map-google {
  --pin-color: #ea4335;
}

.entry {
  padding: 1.125rem 1.25rem;
  border-radius: 1.125rem;
  background: var(--surface);
}

.entry-author {
  display: flex;
  flex-wrap: wrap;
  gap: 0 1rem;
  justify-content: space-between;
  margin-top: 0.5rem;
  color: var(--accent);
  font-size: 1rem;
}

.entry-author span {
  flex: none;
}

.entry-deletion {
  margin-bottom: -0.5rem;
  color: var(--muted-text);
  font-size: 1rem;
}

.entry-deletion summary {
  width: fit-content;
  padding: 0.6rem 0;
  text-decoration: underline;
  text-underline-offset: 0.2em;
}

.entry-deletion form {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  align-items: center;
  justify-content: space-between;
}

.entry-deletion button {
  background: var(--danger);
  color: var(--on-primary);
}

/* On a wide screen the cover and the facts stay in view beside the scrolling sections. */
@media (min-width: 62rem) {
  .invitation {
    --gutter: 2.75rem;
    max-width: 62rem;
  }

  .invitation main {
    display: grid;
    grid-template-columns: 29rem minmax(0, 1fr);
    align-items: start;
  }

  .sections {
    border-left: 1px solid var(--border);
  }

  .hero {
    position: sticky;
    top: 0;
    max-height: 100vh;
    overflow-y: auto;
    padding-block: 2.25rem;
    scrollbar-width: thin;
  }

  .cover img {
    max-height: 52vh;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .cover {
    animation: fade-up 0.8s ease-out;
  }
}

@keyframes fade-up {
  from {
    opacity: 0;
    transform: translateY(0.75rem);
  }
}
