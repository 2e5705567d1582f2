export const NEW_PROFILE_DEFAULTS = { nickname: "", homeCity: null, inviteCode: "", hasAcceptedTerms: false };

const FIELDS_BY_REASON = {
    "code-for-match": "inviteCode",
    "code-for-tournament": "inviteCode",
    "code-unknown": "inviteCode",
    "email-in-use": "email",
    "email-invalid": "email",
    "password-weak": "password",
};

/** Shows a refusal beside the field that caused it, and any other failure as the form's `root` error. */
export function setRequestError(form, error) {
    const fieldName = FIELDS_BY_REASON[error.reason];
    if (fieldName) {
        form.setError(fieldName, { message: error.reason }, { shouldFocus: true });
    } else {
        form.setError("root", { reason: error.reason, params: error.params });
    }
}
