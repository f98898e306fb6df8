import {Router} from 'express';

/** Serves the files that let iOS and Android open share links in the app. A platform that is not configured answers 404. */
export function createAppLinkRouter({iosAppId, androidPackageName, androidCertificateFingerprints}) {
    const router = Router();

    if (iosAppId) {
        router.get('/apple-app-site-association', (_request, response) => {
            response.json({applinks: {details: [{appIDs: [iosAppId], components: [{'/': '/r/*'}]}]}});
        });
    }

    if (androidCertificateFingerprints?.length > 0) {
        router.get('/assetlinks.json', (_request, response) => {
            response.json([
                {
                    relation: ['delegate_permission/common.handle_all_urls'],
                    target: {namespace: 'android_app', package_name: androidPackageName, sha256_cert_fingerprints: androidCertificateFingerprints},
                },
            ]);
        });
    }

    return router;
}
