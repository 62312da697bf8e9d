/* The colours have the names and values of the app's theme. */
:root {
  --brand: #f7ca21;
  --soft: #fff2bf;
  --wash: #fffbea;
  --white: #ffffff;
  --ink: #0e0e0e;
  --muted: #4e4e4e;
  --border: #e3e5ea;
  --field: #f3f3f3;
  --band: #f6f9ff;
  --panel: #323232;
  --panel-rule: #ffffff24;
  --panel-muted: #c9c9c9;
  --good: #0b6b3a;
  --good-soft: #e3f6ea;
  --warn: #7a4300;
  --warn-soft: #ffe9c2;
  --bad: #b3122b;
  --bad-soft: #fde4e2;
  --stop: #c8102e;
}
@font-face {
  font-family: Inter;
  src: url(400Regular/Inter_400Regular.ttf);
}
@font-face {
  font-family: Inter;
  font-weight: 500;
  src: url(500Medium/Inter_500Medium.ttf);
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url(700Bold/Inter_700Bold.ttf);
}
* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
body {
  max-width: 560px;
  margin: 0 auto;
  padding: 20px 16px 80px;
  background: var(--white);
  color: var(--ink);
  font:
    15px/21px Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 20px;
  line-height: 26px;
}
h2,
h3 {
  font-size: 15px;
}
ul {
  padding: 0;
  list-style: none;
}
:focus-visible {
  outline: 2px solid var(--focus, var(--ink));
  outline-offset: 2px;
}
.masthead {
  margin-bottom: 16px;
}
.stack {
  display: grid;
  gap: 12px;
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.wrap {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.grow {
  flex: 1;
}
.quiet {
  color: var(--muted);
  font-size: 13px;
  line-height: 18px;
}
.caption {
  margin-top: 4px;
  color: var(--muted);
  font-size: 13px;
  font-weight: 500;
}
.figure {
  font-size: 28px;
  line-height: 34px;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
}
.card.held {
  border-color: var(--stop);
}
.card.active {
  border-color: var(--brand);
  background: var(--wash);
}
.lead {
  padding: 16px 20px;
  border-radius: 16px;
  background: var(--soft);
}
.list {
  padding-block: 4px;
}
.list > * {
  padding-block: 12px;
}
.list > * + * {
  border-top: 1px solid var(--border);
}
.panel {
  --focus: var(--brand);
  --muted: var(--panel-muted);
  padding: 16px 20px;
  border-radius: 20px;
  background: linear-gradient(100deg, var(--panel), var(--ink));
  color: var(--white);
  color-scheme: dark;
}
.panel .figure {
  color: var(--brand);
}
.badge {
  flex: none;
  min-width: 32px;
  padding: 0 4px;
  border-radius: 9px;
  font-weight: 700;
  line-height: 32px;
  text-align: center;
  background: var(--line);
  /* White on a dark colour, black on a light one. */
  color: lch(from var(--line) calc((49.5 - l) * infinity) 0 0);
}
.pill {
  flex: none;
  padding: 4px 10px;
  border-radius: 99px;
  background: var(--field);
  font-size: 12px;
  line-height: 16px;
  font-weight: 700;
}
.pill.brand {
  background: var(--soft);
}
.pill.good {
  background: var(--good-soft);
  color: var(--good);
}
.pill.warn {
  background: var(--warn-soft);
  color: var(--warn);
}
.pill.bad {
  background: var(--bad-soft);
  color: var(--bad);
}
.pill.stop {
  background: var(--stop);
  color: var(--white);
}
