from milepost.mail.content import Action, MailContent, build_app_url


def build_verification_mail(code: str) -> MailContent:
    return MailContent(
        subject="Verify your e-mail address",
        heading="Verify your e-mail address",
        paragraphs=["Enter this code in Milepost to get alerts by e-mail and to share a fleet."],
        code=code,
        action=Action("Enter the code", build_app_url("verify-email")),
        footnote="The code works for 24 hours. If you did not sign up, ignore this mail.",
    )


def build_password_reset_mail(email: str, code: str) -> MailContent:
    return MailContent(
        subject="Reset your Milepost password",
        heading="Reset your password",
        paragraphs=["Enter this code in Milepost to choose a new password."],
        code=code,
        action=Action("Choose a new password", build_app_url("reset-password", email=email)),
        footnote="The code works for 1 hour. If you did not ask for it, ignore this mail.",
    )


def build_password_changed_mail(has_revoked_keys: bool) -> MailContent:
    paragraphs = ["Your other devices have been signed out."]
    if has_revoked_keys:
        paragraphs.append(
            "Your address was not verified before, so we also replaced your fleet’s gateway key. "
            "If you use a tracker gateway, give it the new key."
        )
    return MailContent(
        subject="Your Milepost password was changed",
        heading="Your password was changed",
        paragraphs=paragraphs,
        footnote=f"If this was not you, reset it now: {build_app_url('forgot-password')}",
    )
