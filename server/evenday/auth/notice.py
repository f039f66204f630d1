"""The one-button layout shared by the reset mail and its landing page."""

import html
from dataclasses import asdict, dataclass
from pathlib import Path
from string import Template

HTML_TEMPLATE = Template(Path(__file__).with_suffix(".html").read_text(encoding="utf-8"))


@dataclass(frozen=True)
class Notice:
    title: str
    message: str
    button_label: str
    button_url: str
    footnote: str

    def render_html(self) -> str:
        return HTML_TEMPLATE.substitute(
            {name: html.escape(value) for name, value in asdict(self).items()}
        )

    def render_text(self) -> str:
        return f"{self.message}\n\n{self.button_label}:\n{self.button_url}\n\n{self.footnote}\n"
