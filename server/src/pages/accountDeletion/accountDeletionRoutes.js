import express from 'express';
import {parseEmail} from '../../auth/parseEmail.js';
import {createErrorHandler} from '../../middleware/errorHandler.js';
import {assertConfirmed, parseCode, readForm} from './deletionForm.js';
import {describeFormError} from './describeFormError.js';
import {renderCodeStep, renderDeletedPage, renderEmailStep, renderNoAccountPage} from './renderDeletionPage.js';

const CODE_PURPOSE = 'accountDeletion';
const CODE_STEP_INTENTS = ['resendCode', 'deleteAccount'];

/** Every step posts to the page's own URL, so the email address stays out of the browser's history and the proxy's log. */
export function createAccountDeletionRouter({codeService, userRepository, config: {contactEmail}, logger}) {
    async function sendCode(form, ipAddress) {
        const email = parseEmail(form.email);
        await codeService.sendCode({purpose: CODE_PURPOSE, email, ipAddress});
        return renderCodeStep({form: {...form, email, code: ''}, isResent: form.intent === 'resendCode'});
    }

    async function deleteAccount(form) {
        const email = parseEmail(form.email);
        const code = parseCode(form.code);
        assertConfirmed(form.confirmation);
        await codeService.consumeCode({purpose: CODE_PURPOSE, email, code});

        const user = await userRepository.findUserByEmail(email);
        if (!user) {
            return renderNoAccountPage(email);
        }
        await userRepository.deleteUser(user.id);
        return renderDeletedPage();
    }

    /** Resolves with the HTML of the next step. */
    async function submitForm(form, ipAddress) {
        switch (form.intent) {
            case 'changeEmail':
                return renderEmailStep({form, contactEmail});
            case 'enterCode':
                return renderCodeStep({form: {...form, email: parseEmail(form.email)}});
            case 'deleteAccount':
                return deleteAccount(form);
            default:
                return sendCode(form, ipAddress);
        }
    }

    function sendFormWithError(error, request, response) {
        const form = readForm(request);
        const errors = describeFormError(error);
        if (CODE_STEP_INTENTS.includes(form.intent) && !errors.email) {
            response.send(renderCodeStep({form, errors}));
        } else {
            // After a double tap or a lost response, the first request has sent a code and only the refused repeat is shown.
            response.send(renderEmailStep({form, errors, contactEmail, isRateLimited: error.code === 'rate_limited'}));
        }
    }

    const router = express.Router();

    router.get('/', (request, response) => {
        response.send(renderEmailStep({form: readForm(request), contactEmail}));
    });

    router.post('/', express.urlencoded(), async (request, response) => {
        response.send(await submitForm(readForm(request), request.ip));
    });

    router.use(createErrorHandler(logger, sendFormWithError));

    return router;
}
