import re

import pytest

from evenday.content.models import ARTICLE_AREAS
from evenday.content.seed_files import DATA_DIRECTORY, read_article

ARTICLES = {path.stem: read_article(path) for path in (DATA_DIRECTORY / "articles").glob("*.md")}


def list_articles_failing(is_valid):
    return [name for name, article in ARTICLES.items() if not is_valid(article)]


def test_every_area_is_the_primary_area_of_an_article():
    assert {article["areas"][0] for article in ARTICLES.values()} == set(ARTICLE_AREAS)


def test_bodies_have_350_to_600_words():
    assert list_articles_failing(lambda article: 350 <= len(article["body"].split()) <= 600) == []


@pytest.mark.parametrize("heading", ["## One thing to try", "## What the research can’t say"])
def test_bodies_have_the_standard_sections(heading):
    assert list_articles_failing(lambda article: heading in article["body"]) == []


def test_source_notes_cite_a_doi():
    assert list_articles_failing(lambda article: "doi:10." in article["source_note"]) == []


def test_bodies_avoid_verdicts_and_causal_claims():
    pattern = re.compile(r"\b(bad|cause[sd]?|cures?|diagnos\w+|proves?)\b", re.IGNORECASE)

    assert list_articles_failing(lambda article: not pattern.search(article["body"])) == []
