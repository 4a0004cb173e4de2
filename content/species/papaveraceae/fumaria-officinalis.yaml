id: 300
scientific_name: Fumaria officinalis
author: L.
synonyms: []
common_names:
  de: Gewöhnlicher Erdrauch
  de_ch: Echter Erdrauch
  en: Common Fumitory
levels: [BRONZE, SILVER]
height_cm: [10, 40]
flowering_months: [4, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: true
warning:
  de: Enthält Alkaloide und ist schwach giftig.
  en: Contains alkaloids and is mildly poisonous.
key_features:
  - organ: flower
    de: Blüten klein, rosa mit schwarzroter Spitze, kurz gespornt
    en: Flowers small, pink tipped blackish red, short-spurred
  - organ: leaf
    de: Blätter graugrün, fein doppelt gefiedert
    en: Leaves grey-green, finely twice pinnate
morphology:
  de: >-
    Zartes, kahles, bläulich bereiftes Kraut mit ästigem, aufsteigendem Stängel. Die Blätter sind
    doppelt gefiedert und in schmale, flache Zipfel zerteilt. In aufrechten Trauben stehen sieben
    bis neun Millimeter lange, purpurrosa Blüten mit dunkler Spitze und sackartigem Sporn. Die
    kugeligen, einsamigen Nüsschen sind oben etwas eingedrückt.
  en: >-
    A delicate, hairless, glaucous herb with a branched, ascending stem. The leaves are twice
    pinnate and cut into narrow, flat lobes. Erect racemes hold purplish-pink flowers seven to
    nine millimetres long, with a dark tip and a pouch-like spur. The globose, one-seeded nutlets
    are slightly dented on top.
facts:
  de: >-
    Von Weitem sieht das graue Laub aus wie Rauch, der aus der Erde steigt, lateinisch fumus terrae.
    Der Archäophyt zeigt lockere, nährstoffreiche Böden in Gärten, Weinbergen und Hackäckern an.
  en: >-
    From a distance the grey foliage looks like smoke rising from the earth, fumus terrae in Latin.
    This archaeophyte indicates loose, fertile soil in gardens, vineyards and root-crop fields.
traits:
  plant_group: [herb]
  growth_form: [ascending, upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, purple]
  flower_shape: [irregular]
  flower_shade: [bright]
  petal_count: [four]
  flower_size: [5_to_10_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20, 6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [two_colored]
  spur: [short]
  calyx: [free]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [linear, lanceolate]
  leaf_division: [multiply_divided]
  foliage_type: [feathery]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [nut]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
