button,
select,
input {
  font: inherit;
  color: inherit;
}
button,
summary,
select,
.choice {
  cursor: pointer;
}
button {
  flex: none;
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 99px;
  background: var(--field);
  font-size: 13px;
  font-weight: 700;
}
button:hover {
  filter: brightness(0.95);
}
button:active,
.htmx-request button {
  opacity: 0.6;
}
button.primary {
  background: var(--brand);
  color: var(--ink);
}
button.danger {
  background: var(--bad-soft);
  color: var(--bad);
}
/* In a short window it stays in reach. */
button.wide {
  position: sticky;
  bottom: 12px;
  min-height: 52px;
  font-size: 15px;
}
button.grow {
  flex: 1;
  padding: 0;
}
select,
input {
  width: 100%;
  height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 99px;
  background: var(--field);
  font-size: 15px;
  font-weight: 500;
}
select {
  padding-right: 36px;
  appearance: none;
  text-overflow: ellipsis;
  background: var(--field)
    url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 12 8'%3E%3Cpath d='M1 1.5l5 5 5-5' fill='none' stroke='black' stroke-width='1.8' stroke-linecap='round'/%3E%3C/svg%3E")
    no-repeat right 16px center / 12px;
}
.panel {
  --field: var(--panel-rule);
  gap: 8px;
  padding-block: 12px 8px;
}
.card.active {
  --field: var(--soft);
}
.field {
  display: grid;
  gap: 4px;
}
.field > span {
  padding-left: 4px;
}
.pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  gap: 12px;
}
fieldset {
  padding: 0;
  border: 0;
}
legend {
  padding: 0 4px 6px;
}
summary {
  display: flex;
  align-items: center;
  gap: 8px;
  width: fit-content;
  padding: 12px 0;
  margin-block: -8px;
  font-size: 13px;
  font-weight: 700;
}
summary::after {
  content: '';
  padding: 2.5px;
  border: solid;
  border-width: 0 2px 2px 0;
  transform: translateY(-2px) rotate(45deg);
}
details[open] > summary::after {
  transform: translateY(2px) rotate(225deg);
}
details[open] > summary {
  margin-bottom: 0;
}
.choice {
  position: relative;
}
.choice input {
  position: absolute;
  inset: 0;
  height: 100%;
  appearance: none;
  background: none;
  cursor: inherit;
}
.chip {
  padding: 12px 14px;
  border: 1px solid var(--border);
  border-radius: 99px;
  background: var(--white);
  font-size: 13px;
  line-height: 18px;
  font-weight: 500;
}
.chip:has(:checked) {
  border-color: var(--ink);
  background: var(--ink);
  color: var(--brand);
}
.segments {
  display: flex;
  padding: 3px;
  border-radius: 99px;
  background: var(--field);
}
.segments > * {
  display: flex;
  flex: auto;
  min-width: auto;
  overflow-wrap: normal;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 8px;
  border-radius: 99px;
  color: var(--muted);
  font-weight: 500;
  text-align: center;
  text-decoration: none;
}
.segments > [aria-current='page'],
.segments > :has(:checked) {
  background: var(--white);
  box-shadow: 0 1px 4px #0e0e0e26;
  color: var(--ink);
}
.count {
  min-width: 24px;
  border-radius: 99px;
  background: var(--ink);
  color: var(--white);
  font-size: 12px;
  line-height: 24px;
  font-weight: 700;
}
.empty {
  padding: 16px;
  border-radius: 16px;
  background: var(--band);
  color: var(--muted);
  font-size: 13px;
  line-height: 18px;
  text-align: center;
}
#outcome {
  position: fixed;
  inset: 16px 16px auto;
  max-width: 528px;
  margin: auto;
  pointer-events: none;
}
#outcome p {
  padding: 14px 20px;
  border-radius: 16px;
  background: var(--ink);
  color: var(--white);
  font-weight: 500;
  animation: leave 0s 4s forwards;
}
#outcome .refused {
  background: var(--stop);
  animation-delay: 10s;
}
@keyframes leave {
  to {
    visibility: hidden;
  }
}

@media (min-width: 421px) {
  .pair.uneven {
    grid-template-columns: 5fr 2fr;
  }
}
@media (max-width: 420px) {
  .segments,
  .panel {
    font-size: 13px;
    line-height: 18px;
  }
  .panel {
    padding-inline: 16px;
  }
  .row {
    gap: 8px;
  }
}
html {
  scroll-padding-bottom: 76px;
}
