/* The colours and type of the app's theme (components/ui/theme.ts). */

@font-face {
  font-family: Inter;
  src: url('fonts/Inter-Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: Inter;
  src: url('fonts/Inter-Bold.ttf');
  font-weight: 600 700;
  font-display: swap;
}
@font-face {
  font-family: 'Source Serif 4';
  src: url('SourceSerif4-SemiBold.ttf');
  font-weight: 600;
  font-display: swap;
}

:root {
  color-scheme: light dark;
  --serif: 'Source Serif 4', serif;
  --background: #f7f5f0;
  --surface: #ffffff;
  --surface-muted: #efece4;
  --border: #e2ded3;
  --input-border: #7c8580;
  --text: #15211e;
  --text-muted: #59635f;
  --primary: #0e4b42;
  --on-primary: #ffffff;
  --primary-muted: #e1eee9;
  --banner: #0e3f38;
  --banner-urgent: #9e241c;
  --on-banner: #ffffff;
  --accent: #f6cd5b;
  --issue: #7a4a00;
  --issue-muted: #fceec4;
  --danger: #b3261e;
  --danger-muted: #fbe7e4;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e1513;
    --surface: #18211e;
    --surface-muted: #222d29;
    --border: #2d3935;
    --text: #f0efe9;
    --text-muted: #a2aea9;
    --primary: #8ed1bf;
    --on-primary: #06231e;
    --primary-muted: #17332d;
    --banner: #143f38;
    --banner-urgent: #86211a;
    --issue: #f6cd5b;
    --issue-muted: #3a2f10;
    --danger: #ffa69c;
    --danger-muted: #3d1a17;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 Inter,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font: 600 clamp(1.75rem, 6vw, 2.125rem)/1.15 var(--serif);
}
h2 {
  font: 600 1.25rem/1.5 var(--serif);
}
a {
  color: inherit;
  text-decoration: none;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
.lead,
.muted {
  color: var(--text-muted);
}
.muted {
  font-size: 0.875rem;
  line-height: 1.25rem;
}
.numeral {
  font: 600 3.5rem/1 var(--serif);
}
.pass {
  background: var(--primary-muted);
  color: var(--primary);
}
.issue {
  background: var(--issue-muted);
  color: var(--issue);
}
.danger {
  background: var(--danger-muted);
  color: var(--danger);
}
