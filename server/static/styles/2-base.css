* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

html {
  background: var(--background);
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

body {
  color: var(--text);
  font: 500 1.125rem/1.6 var(--sans-font);
  overflow-wrap: anywhere;
  word-break: keep-all;
}

h1,
h2 {
  font: 700 1.5rem/1.35 var(--display-font);
  text-wrap: balance;
}

h3 {
  font-size: inherit;
}

a {
  color: inherit;
  text-underline-offset: 0.2em;
}

img {
  display: block;
  max-width: 100%;
}

button,
input,
textarea {
  color: inherit;
  font: inherit;
}

button,
summary {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
  list-style: none;
  touch-action: manipulation;
}

summary::-webkit-details-marker {
  display: none;
}

a:active,
button:active,
summary:active {
  opacity: 0.75;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.page {
  display: flex;
  flex-direction: column;
  max-width: 32rem;
  min-height: 100vh;
  margin: 0 auto;
  background: var(--background);
}

main {
  flex: 1;
}

.footer {
  padding: 2rem var(--gutter) 2.5rem;
  border-top: 1px solid var(--border);
  color: var(--muted-text);
  font-size: 0.9375rem;
  text-align: center;
  text-wrap: balance;
}

.footer-links a {
  display: inline-block;
  padding: 0.625rem 0.4rem;
}

.brand {
  display: flex;
  gap: 0.5rem;
  align-items: center;
  justify-content: center;
  margin-top: 0.75rem;
  color: var(--text);
  font-size: 1.0625rem;
  font-weight: 700;
}

/* A page that holds one message. */
.message {
  display: grid;
  gap: 1rem;
  padding: 18vh 1.75rem 4rem;
  text-align: center;
}

.message p {
  color: var(--muted-text);
}

.message .button {
  margin-top: 1rem;
}

.message-icon {
  display: grid;
  place-items: center;
  width: 6rem;
  height: 6rem;
  margin: 0 auto 0.75rem;
  border-radius: 50%;
  background: var(--tint);
  color: var(--primary);
  font-size: 2.25rem;
}

.brand-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 1rem var(--gutter) 0;
}

.brand-bar .brand {
  margin: 0;
}

.brand-bar a {
  padding: 0.625rem 1rem;
  border: 1px solid var(--border);
  border-radius: 2rem;
  font-size: 0.9375rem;
  font-weight: 700;
  text-decoration: none;
}

/* A page of running text. */
.prose {
  padding: 2rem var(--gutter) 3rem;
  font-size: 1rem;
}

.prose h1 {
  font-size: 1.75rem;
}

.prose h2 {
  margin-top: 2.25rem;
  font-size: 1.25rem;
}

.prose :is(p, ul, table) {
  margin-top: 0.875rem;
}

.prose-summary {
  padding: 1rem 1.125rem;
  border-radius: 1.125rem;
  background: var(--tint);
}

.prose ul {
  display: grid;
  gap: 0.5rem;
  padding-left: 1.25rem;
}

.prose table {
  width: 100%;
  padding: 0.125rem 1rem;
  border: 1px solid var(--border);
  border-radius: 1.125rem;
  border-spacing: 0;
  background: var(--card);
  font-size: 0.9375rem;
}

.prose :is(th, td) {
  padding: 0.75rem 0;
  text-align: left;
  vertical-align: top;
}

.prose td {
  border-top: 1px solid var(--border);
}

.prose :is(th, td):last-child {
  width: 44%;
  padding-left: 1rem;
}

.prose td:last-child {
  color: var(--muted-text);
}

@media (min-width: 36rem) {
  html {
    padding: 2rem;
    background: var(--backdrop);
  }

  .page {
    min-height: calc(100vh - 4rem);
    overflow: clip;
    border-radius: 1.75rem;
    box-shadow: 0 1.5rem 4rem -1.5rem #0004;
  }
}
