/** The app's colours and card style. Pages load no font, image or script from another address. */
export const PAGE_STYLES = `
:root {
    color-scheme: dark;
    --background: #12140e;
    --surface: #1e201a;
    --surface-high: #282b24;
    --text: #e2e3d8;
    --text-secondary: #c5c8ba;
    --outline: #8f9285;
    --divider: #44483d;
    --primary: #b1d18a;
    --on-primary: #1f3701;
    --primary-container: #354e16;
    --on-primary-container: #cdeda3;
    --tertiary: #a0d0cb;
    --gold: #f5cd30;
}
* { box-sizing: border-box; }
body {
    margin: 0;
    min-height: 100vh;
    background: radial-gradient(720px 420px at 50% -120px, #354e16, transparent) no-repeat var(--background);
    color: var(--text);
    font: 16px/1.65 -apple-system, Roboto, "Segoe UI", "PingFang TC", "Noto Sans CJK TC", sans-serif;
    overflow-wrap: anywhere;
}
.page { max-width: 720px; margin: 0 auto; padding: 8px 16px 32px; }
.page.wide { max-width: none; }
.page-header, .page-footer nav { display: flex; flex-wrap: wrap; align-items: center; gap: 0 20px; }
.page-header { justify-content: space-between; }
.page-header a, .page-footer a { display: inline-flex; align-items: center; gap: 8px; min-height: 44px; }
.page-footer { margin-top: 32px; border-top: 1px solid var(--divider); font-size: 14px; }
.brand { color: var(--text); font-size: 20px; font-weight: 700; text-decoration: none; }
a { color: var(--primary); }
h1 { margin: 20px 0 8px; color: var(--on-primary-container); font-size: 30px; line-height: 1.2; }
h2 { margin: 0 0 8px; font-size: 18px; line-height: 1.3; }
p, ul { margin: 8px 0; }
ul { padding-left: 20px; }
li + li { margin-top: 6px; }
.muted { color: var(--text-secondary); }
.card {
    margin-top: 12px;
    padding: 20px;
    border: 1px solid #ffffff24;
    border-radius: 20px;
    background: linear-gradient(#ffffff17, #ffffff08);
}
.button {
    display: flex;
    align-items: center;
    justify-content: center;
    min-height: 52px;
    margin: 16px 0;
    padding: 0 24px;
    border-radius: 26px;
    background: linear-gradient(90deg, #cdeda3, #a5cf95);
    color: var(--on-primary);
    font-weight: 700;
    text-decoration: none;
}
.code {
    font: 700 32px/1.4 ui-monospace, monospace;
    letter-spacing: 0.2em;
    text-align: center;
    user-select: all;
}
`;
