.form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 1.25rem;
  padding: 1.375rem var(--card-padding);
  scroll-margin-top: 1rem;
}

.form .note {
  margin-top: -0.375rem;
}

.form[aria-busy] .button {
  opacity: 0.6;
}

/* A guest who declines is not asked about the meal or companions. */
.form:has([value='no']:checked) :is(.field-hasMeal, .field-additionalGuestCount):not(#error) {
  display: none;
}

#error {
  scroll-margin-top: 25vh;
}

.field {
  min-width: 0;
  padding: 0;
  border: 0;
}

.field > label,
.field > legend,
.stepper > label {
  display: block;
  padding: 0 0 0.4rem;
  color: var(--muted-text);
  font-weight: 700;
}

.field-error {
  display: flex;
  gap: 0.4rem;
  margin-top: 0.5rem;
  color: var(--danger);
  font-size: 1rem;
  font-weight: 700;
  line-height: 1.5;
}

.field-error::before {
  margin-top: 0.15em;
}

.input {
  display: block;
  width: 100%;
  padding: 0.75rem 1rem;
  border: 1px solid var(--field-border);
  border-radius: 0.75rem;
  background: none;
  resize: vertical;
}

.input:focus {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}

.input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.pills {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}

.pills label {
  position: relative;
  flex: 1 1 4.75rem;
}

/* The radio button covers its pill, so it keeps its native keyboard and pointer behavior. */
.pills input {
  position: absolute;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.pills span {
  display: grid;
  place-items: center;
  height: 100%;
  min-height: 3.125rem;
  padding: 0.25rem 0.375rem;
  border: 1px solid var(--border);
  border-radius: 2rem;
  background: var(--surface);
  font-weight: 700;
  line-height: 1.2;
  text-align: center;
}

.pills :active + span {
  background: var(--tint);
}

.pills :checked + span {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
  forced-color-adjust: none;
}

.pills :focus-visible + span {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.options {
  display: grid;
  gap: 0.5rem;
}

.options label {
  display: flex;
  gap: 12px;
  align-items: center;
  padding: 0.875rem 16px;
  border-radius: 0.75rem;
  background: var(--surface);
  line-height: 1.35;
  hyphens: auto;
  cursor: pointer;
}

.options input {
  flex: none;
  width: 1.375rem;
  height: 1.375rem;
  accent-color: var(--primary);
}

.options :checked + span {
  font-weight: 700;
}

.stepper {
  display: flex;
  flex-wrap: wrap;
  gap: 0.375rem;
  align-items: center;
}

.stepper > label {
  flex: 1 1 6rem;
  padding: 0;
  line-height: 1.3;
}

.stepper .input {
  width: 3rem;
  padding: 0.45rem 0;
  font-weight: 700;
  text-align: center;
  appearance: textfield;
}

.stepper .input::-webkit-inner-spin-button {
  display: none;
}

.stepper button:not([hidden]) + .input:not([aria-invalid]) {
  border-color: transparent;
}
