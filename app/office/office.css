/* The variables come from the app's theme, by way of main.tsx. */
@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
  font-display: swap;
}
@font-face {
  font-family: Inter-Bold;
  src: url('../assets/fonts/Inter-Bold.ttf');
  font-display: swap;
}

* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--color-action);
  outline-offset: 2px;
}
[tabindex='-1']:focus-visible {
  outline: none;
}

body {
  margin: 0;
  background: var(--color-page);
  color: var(--color-text);
  font: var(--type-detail);
  overflow-wrap: break-word;
}
h1,
h2,
p,
ul {
  margin: 0;
}
h1 {
  font: var(--type-title);
  overflow-wrap: anywhere;
}
h2 {
  font: var(--type-heading);
}
strong,
label,
legend,
summary,
th {
  font: var(--type-label);
}
small {
  display: block;
  font: var(--type-caption);
  color: var(--color-secondary);
}
a {
  color: var(--color-action);
}
summary {
  padding: var(--space-sm) 0;
  cursor: pointer;
}

header {
  background: var(--color-card);
  border-bottom: 1px solid var(--color-divider);
}
header > .row,
main {
  max-width: 75rem;
  margin: 0 auto;
  padding: var(--space-md) var(--space-xl);
}
main {
  padding-block: var(--space-xl);
}
main,
.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
}
main.narrow {
  max-width: 30rem;
  margin-top: 15vh;
}
.row,
nav {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
}
.row > .grow {
  flex: 1 1 auto;
}
.row.end {
  justify-content: flex-end;
}
header strong {
  margin-right: var(--space-lg);
}
nav a {
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-pill);
  font: var(--type-label);
  color: var(--color-secondary);
  text-decoration: none;
}
nav a:hover {
  color: var(--color-text);
}
nav a[aria-current] {
  background: var(--color-highlight);
  color: var(--color-text);
}

button,
::file-selector-button {
  min-height: 2.75rem;
  padding: 0 var(--space-lg);
  border: 0;
  border-radius: var(--radius-field);
  background: var(--color-divider);
  color: var(--color-text);
  font: var(--type-label);
  cursor: pointer;
}
button:hover {
  filter: brightness(1.15);
}
button:active,
button:disabled {
  opacity: 0.6;
}
button.main {
  background: var(--color-actionFill);
}
button.main:hover {
  filter: brightness(0.9);
}
button.danger {
  background: var(--color-dangerFill);
}
button.quiet {
  padding: 0 var(--space-sm);
  background: none;
  color: var(--color-action);
  white-space: nowrap;
}

.field {
  display: flex;
  flex: 1 1 9rem;
  flex-direction: column;
  gap: var(--space-xs);
  min-width: 0;
}
.stack > .field {
  flex: none;
}
.fields {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: var(--space-lg);
}
.fields > button {
  align-self: end;
}
input,
select,
textarea {
  width: 100%;
  min-height: 2.75rem;
  padding: var(--space-sm) var(--space-md);
  border: 1px solid var(--color-outline);
  border-radius: var(--radius-field);
  background: var(--color-raised);
  color: inherit;
  font: var(--type-detail);
}
textarea {
  resize: vertical;
}
input[type='file'] {
  padding: 0;
  border: 0;
  background: none;
}
::file-selector-button {
  margin-right: var(--space-md);
}
[aria-invalid='true'] {
  border-color: var(--color-danger);
}
.choice {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-height: 2.25rem;
  font: var(--type-detail);
}
.choice input {
  flex: none;
  width: 1.5rem;
  height: 1.5rem;
  min-height: 0;
  margin: 0;
  accent-color: var(--color-actionFill);
}
fieldset {
  min-width: 0;
  margin: 0;
  padding: var(--space-md);
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-card);
}
legend {
  padding: 0 var(--space-xs);
}
progress {
  width: 100%;
  accent-color: var(--color-actionFill);
}
.problem {
  color: var(--color-danger);
}

.card {
  overflow-x: auto;
  border: 1px solid var(--color-cardBorder);
  border-radius: var(--radius-card);
  background: var(--color-card);
}
p.card {
  padding: var(--space-xl);
  color: var(--color-secondary);
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: var(--space-md) var(--space-lg);
  text-align: left;
  vertical-align: baseline;
  max-width: 32rem;
}
th {
  color: var(--color-secondary);
}
td {
  border-top: 1px solid var(--color-divider);
  white-space: pre-line;
}
td.actions {
  padding-block: 0;
  text-align: right;
  white-space: nowrap;
}
.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
.card:has(.unseen) {
  position: relative;
}

.pill,
.notice {
  background: var(--fill-neutral);
  color: var(--on-neutral);
}
.pill {
  padding: var(--space-xs) var(--space-md);
  border-radius: var(--radius-pill);
  font: var(--type-captionStrong);
  white-space: nowrap;
}
.notice {
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-field);
  white-space: pre-line;
}
.good {
  background: var(--fill-good);
  color: var(--on-good);
}
.fair {
  background: var(--fill-fair);
  color: var(--on-fair);
}
.info {
  background: var(--fill-info);
  color: var(--on-info);
}
.report {
  position: sticky;
  bottom: var(--space-lg);
  max-height: 40vh;
  overflow-y: auto;
}

dialog {
  width: min(50rem, 94vw);
  padding: 0;
  border: 1px solid var(--color-glassBorder);
  border-radius: var(--radius-sheet);
  background: var(--color-card);
  color: inherit;
  white-space: normal;
  text-align: left;
  scroll-padding-bottom: 9rem;
}
dialog::backdrop {
  background: var(--color-scrim);
}
dialog > form > .stack {
  padding: var(--space-xl);
}
dialog > form > .foot {
  position: sticky;
  bottom: 0;
  padding-block: var(--space-lg);
  border-top: 1px solid var(--color-divider);
  background: var(--color-card);
}
time {
  white-space: nowrap;
}
