"""Log configuration that keeps journal text, tokens and signed links out of the output."""

import logging
import re
import traceback
from types import TracebackType

QUERY_STRING_PATTERN = re.compile(r"\?\S+")
LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s: %(message)s"

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


class RedactingFormatter(logging.Formatter):
    """Omits query strings, which carry tokens, and exception messages, which quote values."""

    def formatMessage(self, record: logging.LogRecord) -> str:  # noqa: N802 (override)
        return QUERY_STRING_PATTERN.sub("", super().formatMessage(record))

    def formatException(self, exception_info: ExceptionInfo) -> str:  # noqa: N802 (override)
        lines: list[str] = []
        error = exception_info[1]
        while error is not None:
            lines.append(f"{type(error).__module__}.{type(error).__qualname__}\n")
            lines.extend(traceback.format_tb(error.__traceback__))
            error = error.__cause__
        return "".join(lines).rstrip()


def configure_logging(level: int | str = logging.INFO) -> None:
    """Send all records, uvicorn's included, through one `RedactingFormatter`."""
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    logging.basicConfig(level=level, handlers=[handler])
    for name in ("uvicorn", "uvicorn.access"):
        logger = logging.getLogger(name)
        # `--no-access-log` leaves its logger without handlers, and it must stay disabled.
        if logger.handlers:
            logger.handlers = [handler]
