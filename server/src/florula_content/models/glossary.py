"""A technical term, explained for beginners."""

from florula_content.models.base import Code, ContentModel, ContentRecord, Language, Text


class GlossaryText(ContentModel):
    term: Text
    forms: tuple[Text, ...] = ()
    definition: Text


class GlossaryTerm(ContentRecord):
    code: Code
    de: GlossaryText
    en: GlossaryText

    def get_text(self, language: Language) -> GlossaryText:
        return self.de if language == "de" else self.en
