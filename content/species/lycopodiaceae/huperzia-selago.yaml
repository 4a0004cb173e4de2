id: 368
scientific_name: Huperzia selago
author: (L.) Schrank & Mart.
synonyms: [Lycopodium selago]
common_names:
  de: Tannen-Teufelsklaue
  de_ch: Tannenbärlapp
  en: Fir Clubmoss
levels: [L3]
height_cm: [5, 20]
flowering_months: [7, 10]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Giftig durch Alkaloide wie Huperzin, die auf das Nervensystem wirken.
  en: Poisonous through alkaloids such as huperzine, which act on the nervous system.
key_features:
  - organ: habit
    de: Aufrechte, gleich hohe Gabeläste, nicht kriechend
    en: Upright forked branches of equal height, not creeping
  - organ: fruit
    de: Sporenkapseln in Blattachseln, keine abgesetzte Ähre
    en: Spore cases in leaf axils, no distinct cone
morphology:
  de: >-
    Die steifen, dunkel- bis gelbgrünen Sprosse steigen büschelig auf und gabeln sich in gleich
    lange Äste. Sie sind ringsum dicht mit nadelförmigen, fast ganzrandigen Blättern besetzt.
    Die gelblichen, nierenförmigen Sporangien sitzen zonenweise in den Achseln gewöhnlicher Blätter.
    Nahe der Triebspitze bilden sich oft flache Brutknospen.
  en: >-
    Stiff, dark to yellowish-green shoots rise in tufts and fork into branches of equal length.
    They are densely clothed all round with needle-like, almost entire leaves. Yellowish, kidney-shaped
    sporangia sit in zones in the axils of ordinary leaves. Flattened bulbils often form near
    the shoot tip.
facts:
  de: >-
    Die Pflanze gleicht einem Tannenzweig, der im Moos steckt. Trifft ein Regentropfen die Brutknospen,
    schnellen sie davon. Der unterirdische Vorkeim lebt dagegen jahrelang von einem Pilz.
  en: >-
    The plant looks like a fir twig stuck in the moss. When a raindrop hits the bulbils they spring
    away. The underground prothallus, by contrast, lives for years off a fungus.
traits:
  plant_group: [clubmoss]
  growth_form: [upright, ascending]
  leaf_arrangement: [alternate]
  leaf_shape: [needle, lanceolate]
  habitat: [forest, heath]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [half_shade, shade]
