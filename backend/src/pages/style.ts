/** The app's look, for the web pages. LOOK.md has the reasons. */
export const STYLE = `
:root { color-scheme: light dark; --ground: #fafafa; --card: #fff; --field: #f1f1f1; --line: #e5e5e5; --text: #111;
  --quiet: #636363; --accent: #b8480a; --tint: #fff3ec; --tint-line: #ffc7a6; --error: #c62828 }
@media (prefers-color-scheme: dark) { :root { --ground: #050505; --card: #121212; --field: #1e1e1e; --line: #2a2a2a;
  --text: #f5f5f5; --quiet: #8a8a8a; --accent: #ff7a33; --tint: #1d110a; --tint-line: #6e3616; --error: #f87171 } }
* { box-sizing: border-box; margin: 0 }
body { display: flex; flex-direction: column; gap: 40px; max-width: 640px; min-height: 100vh; margin: auto; padding: 16px 20px;
  background: var(--ground); color: var(--text); font: 500 17px/1.5 -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Inter, Arial, sans-serif; overflow-wrap: anywhere }
main, form, section { display: flex; flex-direction: column; gap: 16px }
main { flex: 1 }
a { color: var(--accent) }
header a { display: inline-flex; align-items: center; gap: 10px; min-height: 44px; color: inherit; font-size: 20px;
  font-weight: 900; letter-spacing: -.03em; text-decoration: none }
header img { border-radius: 8px }
h1 { font-size: clamp(34px, 9vw, 56px); font-weight: 900; letter-spacing: -.035em; line-height: 1.08 }
h1::after { content: ""; display: block; width: 40px; height: 4px; margin-top: 20px; border-radius: 2px; background: #ff7a33 }
h2 { margin-top: 16px; font-size: 20px; font-weight: 800; letter-spacing: -.02em }
.label { color: var(--quiet); font-size: 13px; font-weight: 700; letter-spacing: .1em; text-transform: uppercase }
.lead { font-size: 20px }
.typed { white-space: pre-line }
.quiet { color: var(--quiet); font-size: 15px }
.error { color: var(--error); font-weight: 700 }
.cards { display: grid; gap: 12px; padding: 0; list-style: none }
.cards li { display: grid; padding: 16px 20px; border: 1px solid var(--line); border-radius: 18px; background: var(--card) }
.cards li:first-child { border-color: var(--tint-line); background: var(--tint) }
strong { font-weight: 800 }
.runs li { grid-template-columns: 52px 1fr; column-gap: 16px; align-items: center }
.date { grid-row: span 2; padding: 8px 0; border-radius: 14px; background: var(--field); color: var(--quiet);
  font-size: 11px; font-weight: 700; line-height: 1.25; text-align: center; text-transform: uppercase }
.date b { display: block; color: var(--text); font-size: 20px; font-weight: 900 }
li:first-child .date { background: var(--card) }
.button { display: grid; place-items: center; min-height: 56px; padding: 8px 32px; border: 0; border-radius: 28px;
  background: #ff7a33; color: #111; font: inherit; font-weight: 700; text-align: center; text-decoration: none; cursor: pointer }
.button:hover { background: #e86820 }
.button.grey { background: var(--field); color: var(--text) }
code { padding: 4px 10px; border-radius: 6px; background: var(--field); color: var(--text); font-size: 17px; font-weight: 700;
  letter-spacing: .08em; white-space: nowrap; user-select: all }
label { display: grid; gap: 8px; font-size: 15px; font-weight: 700 }
label.tick { display: flex; align-items: center; gap: 12px; min-height: 44px; font-weight: 500 }
input { min-width: 0; min-height: 52px; padding: 0 16px; border: 1px solid var(--quiet); border-radius: 14px; background: var(--field);
  color: inherit; font: inherit; font-size: 17px }
.tick input { flex: none; width: 24px; min-height: 24px; accent-color: #ff7a33 }
footer { display: flex; flex-wrap: wrap; gap: 0 24px; border-top: 1px solid var(--line); font-size: 13px }
footer a { min-width: 44px; color: var(--quiet); line-height: 44px }
`;
