id: 60
scientific_name: Arabis alpina
author: L.
synonyms: []
common_names:
  de: Alpen-Gänsekresse
  de_ch: Alpen-Gänsekresse
  en: Alpine Rock-cress
levels: [L3]
height_cm: [10, 40]
flowering_months: [4, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter grob gezähnt, sternhaarig rau, herzförmig stängelumfassend
    en: Leaves coarsely toothed, rough with star hairs, clasping
  - organ: fruit
    de: Lange, flache, abstehende Schoten
    en: Long, flat, spreading pods
morphology:
  de: >-
    Lockerrasige Staude mit niederliegenden, in Rosetten endenden Trieben. Stängel und Blätter
    sind von Sternhaaren rau und graugrün. Die grob gezähnten Stängelblätter umfassen den Stängel
    mit herzförmigem Grund. Auf die etwa zentimeterbreiten weißen Blüten, deren äußere Kelchblätter
    ausgesackt sind, folgen flache, bis sechs Zentimeter lange, abstehende Schoten.
  en: >-
    A loosely matted perennial with prostrate shoots ending in rosettes. Stems and leaves are
    rough and grey-green with star-shaped hairs. The coarsely toothed stem leaves clasp with a
    heart-shaped base. White flowers about a centimetre wide, with pouched outer sepals, are followed
    by flat, spreading pods up to six centimetres long.
facts:
  de: >-
    Ihr Areal reicht von der Arktis bis auf die Hochgebirge Ostafrikas. Sie liebt durchrieselten
    Kalkschutt und wird von Bächen oft bis in die Schluchten der Täler geschwemmt.
  en: >-
    Its range stretches from the Arctic to the high mountains of East Africa. It favours limestone
    scree with trickling water and is often washed down by streams into valley gorges.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [cross]
  petal_count: [four]
  flower_size: [5_to_10_mm, 10_to_20_mm]
  inflorescence: [raceme]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [ovate, obovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [toothed]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [heart, eared]
  leaf_attachment: [clasping]
  leaf_venation: [pinnate]
  leaf_hairs: [rough]
  leaf_color: [green, gray]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [silique]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [scree, rock]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [calcareous]
  light: [sun, half_shade]
