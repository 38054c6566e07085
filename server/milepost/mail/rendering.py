from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string

from milepost.mail.content import Message


def render_message(message: Message) -> EmailMultiAlternatives:
    context = {"content": message.content}
    email = EmailMultiAlternatives(
        # A subject can hold a user's text, and a header cannot hold a line break.
        subject=" ".join(message.content.subject.split()),
        body=render_to_string("mail/message.txt", context),
        to=[message.recipient],
        reply_to=[message.reply_to] if message.reply_to else None,
        headers={"Auto-Submitted": "auto-generated"},
    )
    email.attach_alternative(render_to_string("mail/message.html", context), "text/html")
    return email
