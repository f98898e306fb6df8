:root {
    --background: #f4f2ed;
    --surface: #ffffff;
    --surface-raised: #eae7df;
    --border: #dcd8ce;
    --text: #14171f;
    --text-secondary: #5a6273;
    --link: #7a5600;
    --warning: #9c4500;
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

footer {
    position: sticky;
    bottom: 0;
    padding: 12px 16px calc(12px + env(safe-area-inset-bottom));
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

.button:active {
    opacity: 0.8;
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

.hero {
    --art-size: min(240px, 58vw);
    --center: calc(100% + 20px - var(--art-size) / 2) 50%;
    display: flex;
    flex-direction: column;
    justify-content: space-between;
    gap: 24px;
    min-height: 240px;
    padding: 16px;
    isolation: isolate;
}

/* Keeps the title's contrast where it overlaps the image. */
.hero::after {
    content: '';
    position: absolute;
    inset: 0;
    z-index: -1;
    background: linear-gradient(to right, #00000059, transparent 70%);
}

.hero-image,
.hero-initials {
    position: absolute;
    top: 50%;
    right: -20px;
    z-index: -1;
    width: var(--art-size);
    height: var(--art-size);
    translate: 0 -50%;
}

.hero-image {
    object-fit: cover;
    mask-image: radial-gradient(closest-side, #000000 80%, transparent);
}

.hero-initials {
    display: grid;
    place-items: center;
    font: italic 800 calc(var(--art-size) * 0.4) var(--condensed-font);
    text-shadow: 4px 4px 0 #0000004d;
}

.hero-text {
    max-width: calc(100% - var(--art-size) * 0.68);
}

.wordmark {
    color: var(--accent);
    font: italic 800 1.25rem var(--condensed-font);
    letter-spacing: 0.04em;
    text-transform: uppercase;
}

.chips {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    margin-top: 10px;
}

.chips li {
    padding: 4px 10px;
    border-radius: 14px;
    background: #00000059;
    font-size: 0.8125rem;
    font-weight: 700;
}

.notice {
    grid-column: 1 / -1;
    padding: 10px 12px;
    border-radius: 12px;
    background: color-mix(in srgb, var(--warning) 12%, var(--surface));
    color: var(--warning);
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
}

.empty-state p {
    color: var(--text-secondary);
}

.app-icon {
    width: 96px;
    margin-bottom: 12px;
    border-radius: 24px;
    font: italic 800 60px/96px var(--condensed-font);
    text-shadow: 3px 3px 0 #0000004d;
}

@media (min-width: 700px) {
    .hero {
        margin: 16px 16px 0;
        padding: 24px;
        border-radius: 24px;
    }
}
