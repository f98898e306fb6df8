import express from 'express';
import {IMAGE_PATH_PATTERN} from './fieldFormats.js';

const IMAGE_PATH_REGEX = new RegExp(IMAGE_PATH_PATTERN);
const CACHE_DURATION_SECONDS = 24 * 60 * 60;

function setImageHeaders(response) {
    response.set({'Cache-Control': `public, max-age=${CACHE_DURATION_SECONDS}`, 'Cross-Origin-Resource-Policy': 'cross-origin'});
}

function createRedirectHandler(imageBaseUrl) {
    const baseUrl = imageBaseUrl.replace(/\/$/, '');
    return (request, response, next) => {
        const imagePath = request.params.segments.join('/');
        if (!IMAGE_PATH_REGEX.test(imagePath)) {
            next();
            return;
        }
        setImageHeaders(response);
        response.redirect(`${baseUrl}/${imagePath}`);
    };
}

/** Redirects `GET /images/{imagePath}` to `imageBaseUrl` if it is set, and otherwise serves the file from `imageDirectory` if that is. */
export function createImageRouter({imageDirectory, imageBaseUrl}) {
    const router = express.Router();
    if (imageBaseUrl) {
        router.get('/images/*segments', createRedirectHandler(imageBaseUrl));
    } else if (imageDirectory) {
        router.use('/images', express.static(imageDirectory, {index: false, redirect: false, setHeaders: setImageHeaders}));
    }
    return router;
}
