:root {
    --background: #f4f2ed;
    --surface: #ffffff;
    --surface-raised: #eae7df;
    --border: #dcd8ce;
    --text: #14171f;
    --text-secondary: #5a6273;
    --link: #7a5600;
    --warning: #9c4500;
    --error: #b8202f;
    --success: #0f7043;
    --accent: #ffd23f;
    --art-color: #2563d9;
    --condensed-font: 'Barlow Condensed', 'Arial Narrow', sans-serif;
}

@media (prefers-color-scheme: dark) {
    :root {
        --background: #0d1017;
        --surface: #171b25;
        --surface-raised: #222836;
        --border: #2d3444;
        --text: #f2f4f8;
        --text-secondary: #9aa4b8;
        --link: #ffd23f;
        --warning: #ffa35c;
        --error: #ff7078;
        --success: #4ade9a;
    }
}

* {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
}

body {
    display: flex;
    flex-direction: column;
    max-width: 860px;
    min-height: 100dvh;
    margin: 0 auto;
    background: var(--background);
    color: var(--text);
    font:
        1rem/1.375 Barlow,
        system-ui,
        sans-serif;
    overflow-wrap: anywhere;
    text-wrap: pretty;
}

ul {
    list-style: none;
}

h1 {
    font: italic 800 clamp(1.5rem, 8.5vw, 2.125rem)/1.1 var(--condensed-font);
    text-transform: uppercase;
}

main {
    display: grid;
    flex: 1;
    grid-template-columns: repeat(auto-fit, minmax(min(100%, 320px), 1fr));
    align-content: start;
    gap: 20px 16px;
    padding: 16px 16px 24px;
}

a {
    color: var(--link);
    font-weight: 700;
}

button {
    border: 0;
    background: none;
    font: inherit;
    cursor: pointer;
}

:focus-visible {
    outline: 2px solid var(--link);
    outline-offset: 2px;
}

:is(a, button):active {
    opacity: 0.8;
}

footer {
    padding: 0 16px 8px;
    font-size: 0.875rem;
    text-align: center;
}

footer a {
    display: inline-flex;
    align-items: center;
    min-height: 44px;
    color: var(--text-secondary);
}

.action-bar {
    position: sticky;
    bottom: 0;
    padding: 12px 16px;
    border-top: 1px solid var(--border);
    background: var(--background);
}

.button {
    display: block;
    max-width: 400px;
    margin: 0 auto;
    padding: 14px;
    border-radius: 12px;
    background: var(--accent);
    color: #14171f;
    font-weight: 700;
    text-align: center;
    text-decoration: none;
}

.ray-burst {
    --center: 50% 50%;
    position: relative;
    overflow: hidden;
    background:
        repeating-conic-gradient(at var(--center), #ffffff1a 0 10deg, transparent 0 20deg), radial-gradient(circle at var(--center), transparent, #00000059),
        var(--art-color);
    color: #ffffff;
}

/* A background that fails to load leaves the initials below it visible, without a broken-image icon. */
.art-image {
    position: absolute;
    inset: 0;
    background: center / cover;
}

.notice {
    --tone: var(--warning);
    grid-column: 1 / -1;
    padding: 10px 12px;
    border-radius: 12px;
    background: color-mix(in srgb, var(--tone) 12%, var(--surface));
    color: var(--tone);
    font-size: 0.875rem;
    font-weight: 700;
}

.empty-state {
    display: flex;
    flex-direction: column;
    align-items: center;
    justify-content: center;
    gap: 12px;
    max-width: 360px;
    margin: 0 auto;
    text-align: center;
    text-wrap: balance;
}

.empty-state h2 {
    font: 700 1.5rem/1.2 var(--condensed-font);
}

.empty-state p {
    color: var(--text-secondary);
}

.empty-state .button {
    min-width: 160px;
    margin-top: 8px;
}

.intro {
    display: grid;
    gap: 8px;
    margin-top: 16px;
}

.intro p {
    color: var(--text-secondary);
}

.intro strong {
    color: var(--text);
}

.intro .app-icon {
    font-size: 45px;
}

.app-icon {
    width: 1.6em;
    margin-bottom: 12px;
    border-radius: 0.4em;
    font: italic 800 60px/1.6 var(--condensed-font);
    text-align: center;
    text-shadow: 3px 3px 0 #0000004d;
}
