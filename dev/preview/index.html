<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <title>Rollcall</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/preview/fonts.css" />
        <style>
            html,
            body,
            #root {
                height: 100%;
                margin: 0;
                overflow: hidden;
            }
            #root {
                display: flex;
                overflow: clip;
            }
            /* A phone overlays its scroll indicators, and the app draws its own focus border. */
            * {
                scrollbar-width: none;
            }
            input,
            textarea {
                outline: none;
            }
            /* A browser makes a Text in a row as wide as its longest word. A phone breaks the word. */
            :where([dir='auto']) {
                min-width: 0;
            }
            /* A phone breaks lines as if a game symbol were the character U+FFFC. A browser breaks on both sides of any inline block,
               even beside punctuation or a word joiner. The lengths are those of GameSymbol. */
            #root [dir='auto'] [role='img'] {
                display: inline;
                top: 0.3em;
                padding-right: 1.14em;
            }
            #root [dir='auto'] [role='img']::before {
                content: '\fffc';
                font-size: 0;
                line-height: 0;
            }
            /* A list without a size mounts every row, so a covered screen keeps its layout, as it does on a phone. */
            #root div[style*='display: none'] {
                display: flex !important;
                visibility: hidden;
            }
            /* A browser scrolls even a clipped box to reveal a focused control, which would displace a sheet that is still sliding in. */
            #root [role='dialog'],
            #root [role='dialog'] > div {
                overflow: clip !important;
            }
            /* A touch browser would scroll the page instead of dragging the row. */
            [data-testid='drag-handle'] {
                touch-action: none !important;
            }
            #build-notice {
                margin: auto;
                color: #888;
                font-family: sans-serif;
            }
            #share-sheet {
                width: 300px;
                border: 0;
                border-radius: 16px;
                font-family: sans-serif;
            }
            #share-sheet pre {
                white-space: pre-wrap;
                overflow-wrap: anywhere;
            }
            @media (min-width: 600px) and (hover: hover) {
                html {
                    width: 390px;
                    height: min(844px, 100% - 32px);
                    position: absolute;
                    inset: 0;
                    margin: auto;
                    background: #2a2e39;
                }
                #root {
                    border-radius: 24px;
                    box-shadow: 0 24px 64px #0008;
                }
            }
        </style>
    </head>
    <body>
        <div id="root"><p id="build-notice">Building the app…</p></div>
        <dialog id="share-sheet" aria-label="System share sheet">
            <strong>A phone opens its share sheet with:</strong>
            <pre></pre>
            <form method="dialog"><button>Dismiss</button></form>
        </dialog>
        <script src="/preview/config.js"></script>
        <script src="/preview/bundle.js"></script>
    </body>
</html>
