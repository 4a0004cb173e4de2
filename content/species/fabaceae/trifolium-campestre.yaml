id: 755
scientific_name: Trifolium campestre
author: Schreb.
synonyms: []
common_names:
  de: Feld-Klee
  de_ch: Feld-Klee
  en: Hop Trefoil
levels: [BRONZE, SILVER]
height_cm: [10, 30]
flowering_months: [5, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Zwanzig bis vierzig gelbe Blüten, Fahne längs gefurcht
    en: Twenty to forty yellow flowers, standard furrowed lengthwise
  - organ: leaf
    de: Mittelblättchen länger gestielt, ohne Spitzchen
    en: Middle leaflet longer-stalked, without a point
morphology:
  de: >-
    Die einjährige Pflanze wächst aufsteigend und ist anliegend behaart. Von den drei verkehrt
    eiförmigen Blättchen ist das mittlere deutlich gestielt. Die rundlichen, etwa zentimeterbreiten
    Köpfe vereinen zwanzig bis vierzig hellgelbe Blüten. Ihre breite, löffelförmige Fahne ist
    längs gefurcht und bleibt nach dem Verblühen hellbraun und trockenhäutig erhalten.
  en: >-
    This annual is ascending and has appressed hairs. Of the three obovate leaflets the middle
    one is distinctly stalked. The roundish heads, about a centimetre across, unite twenty to
    forty light yellow flowers. Their broad, spoon-shaped standard is furrowed lengthwise and
    persists after flowering, pale brown and papery.
facts:
  de: >-
    Er nutzt Lücken in Magerrasen, an Wegen und auf Brachen und verschwindet bei Düngung. Mit
    ihren dachziegelig übereinanderliegenden Fahnen sehen die Fruchtköpfe Hopfenzapfen ähnlicher
    als die des Hopfenklees.
  en: >-
    It exploits gaps in poor grassland, on tracks and on fallows, and vanishes with fertiliser.
    With their standards overlapping like roof tiles, the fruiting heads look just like miniature
    hop cones.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [pea]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [under_5_mm, 5_to_10_mm]
  inflorescence: [head]
  inflorescence_outline: [ball]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways, nodding]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate]
  leaf_division: [trifoliate]
  foliage_type: [clover_like]
  leaf_margin: [toothed]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded, notched]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [egg]
  fruit_appendage: [husk]
  habitat: [dry_grassland, ruderal]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [neutral]
  light: [sun]
