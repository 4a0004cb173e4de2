id: 13
scientific_name: Aconitum napellus
author: L.
synonyms: []
common_names:
  de: Blauer Eisenhut
  de_ch: Blauer Eisenhut
  en: Monk's-hood
levels: [L2, L3]
height_cm: [50, 150]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Lebensgefährlich giftig, auch über die Haut; junge Blätter wurden schon mit Beifuß und Doldenblütlern
    verwechselt.
  en: >-
    Deadly poisonous, even through the skin; young leaves have been mistaken for Mugwort and umbellifers.
key_features:
  - organ: flower
    de: Blüten tiefblau, Helm breiter als hoch
    en: Flowers deep blue, hood wider than tall
  - organ: leaf
    de: Blätter bis zum Grund handförmig geteilt, Zipfel schmal
    en: Leaves palmately cut to the base, lobes narrow
morphology:
  de: >-
    Aus einer rübenförmigen Knolle steigt ein steifer, dicht beblätterter Stängel auf. Die dunkelgrünen
    Blätter sind bis zum Grund handförmig geteilt und in schmale Zipfel zerschlitzt. Die blauvioletten
    Blüten stehen in dichter, kaum verzweigter Traube; ihr halbkugeliger Helm ist meist breiter
    als hoch. Es reifen drei Bälge.
  en: >-
    A stiff, densely leafy stem rises from a turnip-shaped tuber. The dark green leaves are palmately
    divided to the base and slashed into narrow lobes. Violet-blue flowers crowd a barely branched
    raceme; their hemispherical hood is usually wider than tall. Three follicles ripen per flower.
facts:
  de: >-
    Wegen des Alkaloids Aconitin gilt die Art als giftigste Pflanze Europas. Das Vieh meidet sie,
    weshalb sie sich um Alphütten und an Lägerstellen ausbreitet. Napellus heißt «Rübchen».
  en: >-
    The alkaloid aconitine has earned it the reputation of Europe's most poisonous plant. Cattle
    avoid it, so it spreads around alpine huts and resting places. Napellus means 'little turnip'.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [tuber]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [blue, purple]
  flower_shape: [irregular]
  flower_shade: [dark]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20, over_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [many]
  style_count: [three]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [round]
  leaf_division: [palmately_divided]
  foliage_type: [hand_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless, appressed]
  stem_branching: [unbranched, above]
  stem_leafiness: [leafy]
  fruit_type: [follicle]
  fruit_shape: [elongated]
  fruit_appendage: [beak]
  habitat: [tall_herbs]
  altitude: [montane, subalpine]
  soil_moisture: [damp]
  soil_reaction: [neutral, calcareous]
  light: [half_shade, sun]
