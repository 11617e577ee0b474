from homeround.mail.mailer import MailMessage


class PrintingMailer:
    async def send_message(self, message: MailMessage) -> None:
        print(f"Email to {message.recipient}: {message.subject}\n{message.body}", flush=True)


class RecordingMailer:
    def __init__(self) -> None:
        self.messages: list[MailMessage] = []

    async def send_message(self, message: MailMessage) -> None:
        self.messages.append(message)
