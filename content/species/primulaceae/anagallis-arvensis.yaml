id: 42
scientific_name: Anagallis arvensis
author: L.
synonyms: [Lysimachia arvensis]
common_names:
  de: Acker-Gauchheil
  de_ch: Acker-Gauchheil
  en: Scarlet Pimpernel
levels: [L2, L3, BRONZE, SILVER]
height_cm: [5, 25]
flowering_months: [6, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: true
warning:
  de: >-
    Giftig durch Saponine; der Saft kann die Haut reizen. Ohne Blüten ähnelt die Pflanze der Vogelmiere,
    deren Stängel rund ist und eine Haarzeile trägt.
  en: >-
    Poisonous owing to saponins; the sap can irritate the skin. Out of flower it resembles Common
    Chickweed, whose stem is round with one line of hairs.
key_features:
  - organ: flower
    de: Blüten mennigrot, radförmig, einzeln auf fadendünnen Stielen
    en: Flowers scarlet, wheel-shaped, singly on thread-like stalks
  - organ: leaf
    de: Blätter gegenständig, sitzend, unterseits dunkel punktiert
    en: Leaves opposite, sessile, dark-dotted beneath
morphology:
  de: >-
    Das kahle Pflänzchen breitet seine vierkantigen Stängel flach über den Boden aus. Die eiförmigen
    Blätter sind ganzrandig. Die fünf breiten, sich überdeckenden Kronzipfel sind am Rand dicht
    mit winzigen Drüsen besetzt und am Grund purpurn; selten sind sie blau. Die kugelige Kapsel
    öffnet sich auf zurückgebogenem Stiel mit einem Deckel.
  en: >-
    This hairless little plant spreads its square stems flat over the ground. The ovate leaves
    are entire. The five broad, overlapping corolla lobes are densely edged with minute glands
    and purple at the base; rarely they are blue. The globular capsule opens by a lid on its recurved
    stalk.
facts:
  de: >-
    Der alte Ackerbegleiter öffnet seine Blüten nur vom Vormittag bis zum frühen Nachmittag und
    schließt sie bei trübem Wetter, daher der Volksname Wetterkraut. Reines Mennigrot ist in der
    heimischen Flora selten.
  en: >-
    This ancient companion of crops opens only from morning to early afternoon and closes in dull
    weather, hence the name Poor Man's Weatherglass. Pure scarlet is rare in the Central European
    flora.
traits:
  plant_group: [herb]
  growth_form: [creeping, ascending]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [red, orange]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [5_to_10_mm, 10_to_20_mm]
  inflorescence: [axillary]
  inflorescence_outline: [along_stem]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [contrasting_center]
  spur: [none]
  calyx: [free]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
