.hero {
    --art-size: min(240px, 58vw);
    --center: calc(100% + 20px - var(--art-size) / 2) calc(var(--art-size) / 2);
    min-height: var(--art-size);
    padding: 16px;
    isolation: isolate;
}

/* Text runs beside the art, and takes the full width below it. */
.hero::before {
    content: '';
    float: right;
    width: calc(var(--art-size) * 0.68);
    height: calc(var(--art-size) * 0.76);
}

/* Keeps the title's contrast where it overlaps the image. */
.hero::after {
    content: '';
    position: absolute;
    inset: 0;
    z-index: -1;
    background: linear-gradient(to right, #00000059, transparent 70%);
}

.hero-art {
    position: absolute;
    top: 0;
    right: -20px;
    z-index: -1;
    width: var(--art-size);
    font: italic 800 calc(var(--art-size) * 0.4) / var(--art-size) var(--condensed-font);
    text-align: center;
    text-shadow: 4px 4px 0 #0000004d;
    white-space: nowrap;
    mask-image: radial-gradient(closest-side, #000000 80%, transparent);
}

.wordmark {
    min-height: calc(var(--art-size) / 2);
    color: var(--accent);
    font: italic 800 1.25rem var(--condensed-font);
    letter-spacing: 0.04em;
    text-transform: uppercase;
}

/* A word that is too long to fit beside the art moves below it instead of breaking. */
.title-word {
    display: inline-block;
}

.chips {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    margin-top: 10px;
}

.chips li {
    padding: 0.3em 0.8em;
    border-radius: 1em;
    background: #00000059;
    font-size: 0.8125rem;
    font-weight: 700;
}

@media (min-width: 700px) {
    .hero {
        margin: 16px 16px 0;
        padding: 24px;
        border-radius: 24px;
    }
}
