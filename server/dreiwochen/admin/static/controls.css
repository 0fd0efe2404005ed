.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  padding: 4px;
  border-radius: 16px;
  background: var(--surface-muted);
}
.tabs a {
  display: grid;
  flex: 1 0 auto;
  place-items: center;
  min-height: 44px;
  padding: 0 clamp(2px, 1.4vw, 16px);
  border-radius: 12px;
  color: var(--text-muted);
  font-size: clamp(0.75rem, 3.4vw, 0.875rem);
  font-weight: 600;
}
.tabs a:is(:hover, :active) {
  color: var(--text);
}
.tabs a[aria-current] {
  background: var(--surface);
  color: var(--text);
  box-shadow:
    0 0 0 1px var(--border),
    0 1px 3px rgb(0 0 0 / 12%);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 8px 16px;
  border: 0;
  border-radius: 16px;
  font:
    600 0.9375rem/1.25 Inter,
    sans-serif;
  text-align: center;
  cursor: pointer;
}
.button:hover {
  opacity: 0.88;
}
.button:active {
  opacity: 0.7;
}
.button.primary {
  background: var(--primary);
  color: var(--on-primary);
}
.button.secondary {
  background: var(--primary-muted);
  color: var(--primary);
}
.button.plain {
  background: none;
  color: var(--primary);
}
/* The confirmation of a revocation, which stands below a notice in the muted danger colours. */
button.danger {
  background: var(--banner-urgent);
  color: var(--on-banner);
}
.narrow .button:not(.plain) {
  min-height: 54px;
  font-size: 1rem;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
}
.field label {
  font-size: 0.875rem;
  font-weight: 600;
}
.field :is(input, select) {
  width: 100%;
  min-height: 52px;
  padding: 0 14px;
  border: 1px solid var(--input-border);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}
.field select {
  padding-right: 40px;
  background: var(--surface) url('chevron.svg') no-repeat right 12px center / 20px;
  appearance: none;
}
.field [aria-invalid]:is(input) {
  border: 2px solid var(--danger);
  outline-color: var(--danger);
}
.field-error {
  display: flex;
  gap: 6px;
  color: var(--danger);
  font-size: 0.875rem;
  line-height: 1.25;
}

.badge {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 4px;
  padding: 5px 10px;
  border-radius: 999px;
  font:
    600 0.75rem/1rem Inter,
    sans-serif;
  white-space: nowrap;
}
.notice {
  display: flex;
  gap: 10px;
  padding: 14px 16px;
  border-radius: 16px;
}
.notice .icon {
  margin-top: 2px;
}
