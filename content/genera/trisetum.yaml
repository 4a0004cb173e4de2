scientific_name: Trisetum
family: Poaceae
common_names:
  de: Goldhafer, Grannenhafer
  en: Yellow oat-grasses
intro:
  de: >-
    Haferähnliche Gräser mit kleinen, glänzenden Ährchen, die in Bergwiesen und im alpinen Schutt
    wachsen. Der Name bedeutet drei Borsten: Jede Deckspelze hat zwei feine Spitzen und eine Granne.
  en: >-
    Oat-like grasses with small, shining spikelets that grow in upland meadows and alpine scree.
    The name means three bristles, since each lemma has two fine points and an awn.
features:
  - organ: flower
    de: Ährchen unter 1 cm, zwei- bis vierblütig
    en: Spikelets under 1 cm, with two to four florets
  - organ: flower
    de: Deckspelzen gekielt, zweispitzig, mit geknieter Granne
    en: Lemmas keeled, two-pointed, with a bent awn
