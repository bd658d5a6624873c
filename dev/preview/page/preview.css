html, body, #root { height: 100%; margin: 0; }
body { font: 13px/1.5 CommitMono-400Regular, ui-monospace, monospace; }

/* The app's own document. */
body.screen { overflow: hidden; overscroll-behavior: none; user-select: none; -webkit-tap-highlight-color: transparent; }
#root { display: flex; flex-direction: column; }
.loading { margin: auto; padding: 32px; color: #6b6661; text-align: center; white-space: pre-wrap; }
/* A phone has overlay scroll indicators and no focus ring on text fields. */
.screen * { scrollbar-width: none; }
.screen :is(input, textarea) { outline: none; }

.status-bar, .home-bar { display: none; position: fixed; z-index: 100000; pointer-events: none; mix-blend-mode: difference; }
.has-bars .status-bar {
  display: flex; inset: 0 0 auto; height: var(--top-inset); padding: 4px 28px 0; box-sizing: border-box;
  align-items: center; justify-content: space-between; color: #ddd; font: 14px CommitMono-700Regular; text-size-adjust: none;
}
.has-bars .home-bar { display: block; left: calc(50% - 67px); bottom: calc(var(--bottom-inset) - 26px); width: 134px; height: 5px; border-radius: 3px; background: #bbb; }
.has-bars { --top-inset: 47px; --bottom-inset: 34px; }
@media (max-height: 600px) { .has-bars { --top-inset: 20px; --bottom-inset: 0px; } }
/* react-native-safe-area-context measures the padding of this element. */
.has-bars > div[style*='safe-area-inset-top'] { padding: var(--top-inset) 0 var(--bottom-inset) !important; }

/* The phone frame and its panel. */
.workbench { display: flex; min-height: 100%; padding: 16px; gap: 40px; box-sizing: border-box; align-items: center; justify-content: center; background: #d9d4c9; color: #23211d; }
.phone { flex: none; width: 390px; height: clamp(568px, 100vh - 52px, 844px); border: 10px solid #171411; border-radius: 48px; background: #f7f7f4; box-shadow: 0 16px 48px #0003; }
.panel, .panel form { display: grid; gap: 14px; }
.panel { width: 360px; }
.panel form[inert] { opacity: 0.5; }
.panel h1 { margin: 0; font: 16px DepartureMono-Regular, monospace; text-transform: uppercase; }
.panel h1 span { color: #a3240f; }
.panel fieldset { display: grid; min-width: 0; margin: 0; padding: 8px 12px 12px; gap: 8px; border: 1px solid #8f877b; }
.panel legend { padding: 0 6px; font-size: 11px; text-transform: uppercase; }
.panel label, .row { display: flex; min-height: 28px; gap: 8px; align-items: center; justify-content: space-between; }
.panel :is(select, button, #link) { height: 30px; padding: 0 8px; box-sizing: border-box; border: 1px solid #8f877b; border-radius: 0; background: #fbfaf7; color: inherit; font: inherit; }
.panel button { cursor: pointer; }
.panel button:active { background: #eee2d5; }
.panel button.primary { border-color: #ff492f; background: #ff492f; }
.panel input[type='checkbox'] { width: 18px; height: 18px; accent-color: #4a3520; }
.panel a { color: inherit; }
.buttons { display: grid; grid-template-columns: 1fr 1fr; gap: 8px; }
#link { flex: 1; min-width: 0; }
#mail { overflow-wrap: anywhere; white-space: pre-line; }
